-- Up Migration

-- Neither table holds a user, a ride or a date, so no row leads back to a trip.

-- How long a city's recent rides took against the estimate: overall, and by traffic period.
CREATE TABLE city_speeds (
  city_id uuid PRIMARY KEY REFERENCES cities,
  totals json,
  totals_by_period json
);

-- The key is a grid cell and a direction, not an id of the map, so a new import keeps these rows.
CREATE TABLE segment_speeds (
  city_id uuid NOT NULL REFERENCES cities,
  segment_key bigint NOT NULL,
  weight_m real NOT NULL,
  pace_s_per_m real NOT NULL,
  speed_mps real NOT NULL,
  arrival_heading_deg real NOT NULL,
  arrival_vote_count smallint NOT NULL,
  PRIMARY KEY (city_id, segment_key)
);

-- Set in the transaction that adds the ride to the tables above, so that a retry adds nothing.
ALTER TABLE rides ADD COLUMN speeds_learned boolean NOT NULL DEFAULT false;
