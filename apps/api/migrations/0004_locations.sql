-- Up Migration

-- The latest valid sample of a driver, or of a passenger with a share link or an emergency.
-- Only the primary key is indexed and pages are half empty, so that updates stay heap-only.
CREATE TABLE user_positions (
  user_id uuid PRIMARY KEY REFERENCES users,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m real,
  heading_deg real,
  sampled_at timestamptz NOT NULL
) WITH (fillfactor = 50);

-- The driver's trace from acceptance to the end of a ride.
CREATE TABLE location_samples (
  ride_id uuid NOT NULL,
  sampled_at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m real,
  speed_mps real,
  heading_deg real,
  is_mocked boolean NOT NULL DEFAULT false,
  PRIMARY KEY (ride_id, sampled_at)
);
