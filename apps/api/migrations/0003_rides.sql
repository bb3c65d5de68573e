-- Up Migration
CREATE TYPE ride_status AS ENUM (
  'requested', 'accepted', 'driver_arrived', 'in_progress', 'completed', 'cancelled', 'no_driver'
);
CREATE TYPE payment_method AS ENUM ('pix', 'card', 'cash');
CREATE TYPE offer_response AS ENUM ('pending', 'accepted', 'declined', 'expired');

CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  passenger_id uuid NOT NULL REFERENCES users,
  city_id uuid NOT NULL REFERENCES cities,
  pickup jsonb NOT NULL,
  destination jsonb NOT NULL,
  polyline text NOT NULL,
  distance_m integer NOT NULL,
  duration_s integer NOT NULL,
  -- The rules that were active, so that an operator's edit changes no price already shown.
  fare_rules jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX quotes_expires_at_idx ON quotes (expires_at);

CREATE TABLE rides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL,
  version integer NOT NULL DEFAULT 1,
  status ride_status NOT NULL DEFAULT 'requested',
  passenger_id uuid NOT NULL REFERENCES users,
  driver_id uuid REFERENCES users,
  -- A copy made at acceptance, so that history keeps the vehicle that made the ride.
  vehicle jsonb,
  city_id uuid NOT NULL REFERENCES cities,
  category vehicle_category NOT NULL,
  -- Each is { label, detail, lat, lng }, and null once the passenger's data is erased.
  pickup jsonb,
  destination jsonb,
  quoted_polyline text,
  path_polyline text,
  distance_m integer NOT NULL,
  duration_s integer NOT NULL,
  actual_distance_m integer,
  actual_duration_s integer,
  distance_source text CHECK (distance_source IN ('mapMatched', 'rawTrace', 'quote')),
  -- The rates and search radius that the ride was quoted with.
  fare_rule jsonb NOT NULL,
  estimated_fare_cents integer NOT NULL,
  final_fare_cents integer CHECK (final_fare_cents <= estimated_fare_cents * 1.25),
  collected_fare_cents integer,
  payment_method payment_method NOT NULL,
  payment_confirmed boolean NOT NULL DEFAULT false,
  share_token text UNIQUE,
  requested_at timestamptz NOT NULL,
  accepted_at timestamptz,
  arrived_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  -- Frees the driver. A ride that does not complete closes when it ends.
  closed_at timestamptz,
  cancelled_by text CHECK (cancelled_by IN ('passenger', 'driver', 'system')),
  cancel_reason text,
  cancel_comment text,
  UNIQUE (passenger_id, client_id),
  CHECK ((status IN ('completed', 'cancelled', 'no_driver')) = (ended_at IS NOT NULL)),
  CHECK (status = 'completed' OR (closed_at IS NULL) = (ended_at IS NULL)),
  CHECK (status IN ('requested', 'cancelled', 'no_driver') OR driver_id IS NOT NULL),
  CHECK ((status = 'completed') = (final_fare_cents IS NOT NULL)),
  CHECK ((status = 'cancelled') = (cancelled_by IS NOT NULL)),
  CHECK (NOT payment_confirmed OR status = 'completed')
);
CREATE UNIQUE INDEX rides_active_passenger_key ON rides (passenger_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX rides_open_driver_key ON rides (driver_id) WHERE closed_at IS NULL;
CREATE INDEX rides_passenger_history_idx ON rides (passenger_id, requested_at DESC, id DESC);
CREATE INDEX rides_driver_history_idx ON rides (driver_id, requested_at DESC, id DESC);
CREATE INDEX rides_driver_totals_idx ON rides (driver_id, ended_at) INCLUDE (collected_fare_cents)
  WHERE status = 'completed';

-- One row per applied command, so that a resent command is not applied again.
CREATE TABLE command_receipts (
  ride_id uuid NOT NULL REFERENCES rides,
  client_id uuid NOT NULL,
  PRIMARY KEY (ride_id, client_id)
);

CREATE TABLE ride_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ride_id uuid NOT NULL REFERENCES rides,
  driver_id uuid NOT NULL REFERENCES users,
  pickup_distance_m integer NOT NULL,
  pickup_eta_s integer NOT NULL,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  response offer_response NOT NULL DEFAULT 'pending',
  UNIQUE (ride_id, driver_id)
);
CREATE UNIQUE INDEX ride_offers_pending_driver_key ON ride_offers (driver_id)
  WHERE response = 'pending';
CREATE UNIQUE INDEX ride_offers_pending_ride_key ON ride_offers (ride_id)
  WHERE response = 'pending';

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL,
  ride_id uuid NOT NULL REFERENCES rides,
  sender_id uuid NOT NULL REFERENCES users,
  text text NOT NULL CHECK (length(text) BETWEEN 1 AND 500),
  sent_at timestamptz NOT NULL,
  -- Orders the messages whose times were clamped to the same instant.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (sender_id, client_id)
);
CREATE INDEX messages_ride_id_idx ON messages (ride_id, sent_at);

CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ride_id uuid NOT NULL REFERENCES rides,
  from_user_id uuid NOT NULL REFERENCES users,
  to_user_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text CHECK (length(comment) <= 300),
  UNIQUE (ride_id, from_user_id)
);
