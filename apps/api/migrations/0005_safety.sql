-- Up Migration
CREATE TYPE alert_kind AS ENUM (
  'emergency', 'lowRating', 'cancelledAfterStart', 'cancelledBeforeQueuedStart'
);

CREATE TABLE trusted_contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  phone text NOT NULL,
  UNIQUE (user_id, phone)
);

-- The operators' queue. user_id is the party who raised the emergency, rated or cancelled.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind alert_kind NOT NULL,
  ride_id uuid NOT NULL REFERENCES rides,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  handled boolean NOT NULL DEFAULT false
);
CREATE INDEX alerts_ride_id_idx ON alerts (ride_id);
CREATE INDEX alerts_user_id_idx ON alerts (user_id);
CREATE INDEX alerts_queue_idx ON alerts (handled, (kind = 'emergency'), created_at, id);
CREATE UNIQUE INDEX alerts_once_per_ride_key ON alerts (ride_id, user_id, kind)
  WHERE kind <> 'emergency';

-- The details of an alert of kind 'emergency'.
CREATE TABLE emergency_events (
  id uuid PRIMARY KEY REFERENCES alerts,
  client_id uuid NOT NULL UNIQUE,
  lat double precision,
  lng double precision,
  link_token text NOT NULL UNIQUE,
  link_expires_at timestamptz NOT NULL,
  notified_contact_count integer NOT NULL
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  requested_at timestamptz NOT NULL,
  done_at timestamptz
);

-- Who decided what, and why. The subject is a user, a ride, an alert or a fare rule.
CREATE TABLE operator_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  operator_id uuid NOT NULL REFERENCES users,
  action text NOT NULL CHECK (action IN (
    'approveDriver', 'rejectDriver', 'suspendAccount', 'reinstateAccount', 'cancelRide',
    'finishRide', 'handleAlert', 'saveFareRule'
  )),
  user_id uuid REFERENCES users,
  ride_id uuid REFERENCES rides,
  alert_id uuid REFERENCES alerts,
  fare_rule jsonb,
  -- Free text can name a person, so erasure clears it.
  reason text,
  decided_at timestamptz NOT NULL,
  CHECK (num_nonnulls(user_id, ride_id, alert_id, fare_rule) = 1)
);
CREATE INDEX operator_decisions_user_id_idx ON operator_decisions (user_id);
CREATE INDEX operator_decisions_ride_id_idx ON operator_decisions (ride_id);
