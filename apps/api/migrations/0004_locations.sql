-- Up Migration

-- The latest valid sample of a driver, or of a passenger with a share link or an emergency.
-- Only the primary key is indexed and pages are half empty, so that updates stay heap-only.
CREATE TABLE user_positions (
  user_id uuid PRIMARY KEY REFERENCES users,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m real,
  speed_mps real,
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
  is_mocked boolean NOT NULL DEFAULT false
);
-- It drops a resent sample, and limits a trace to one sample a second whatever a phone uploads.
CREATE UNIQUE INDEX location_samples_second_key
  ON location_samples (ride_id, date_bin('1 second', sampled_at, 'epoch'));

-- The current route of an active ride. With the trace, it lets any process continue the tracking.
CREATE TABLE ride_routes (
  ride_id uuid PRIMARY KEY REFERENCES rides,
  route_id bigint NOT NULL,
  saved_route json NOT NULL
);

-- A route holds coordinates, so it is deleted in the transaction that ends its ride.
CREATE FUNCTION delete_ride_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM ride_routes WHERE ride_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER rides_delete_route AFTER UPDATE OF ended_at ON rides
  FOR EACH ROW WHEN (NEW.ended_at IS NOT NULL) EXECUTE FUNCTION delete_ride_route();
