-- Up Migration
CREATE TYPE user_role AS ENUM ('passenger', 'driver', 'operator');
CREATE TYPE user_status AS ENUM ('active', 'suspended', 'deleted');
CREATE TYPE driver_approval AS ENUM ('pending', 'approved', 'rejected');

-- An index needs an immutable function, which unaccent is once its dictionary is fixed.
CREATE FUNCTION to_search_text(original text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(unaccent('unaccent'::regdictionary, original));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text CHECK (phone ~ '^\+55\d{11}$'),
  name text,
  search_name text COLLATE "C" GENERATED ALWAYS AS (to_search_text(name)) STORED,
  photo_id uuid,
  -- Null between the first verified code and registration.
  role user_role,
  city_id uuid REFERENCES cities,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_avg double precision
    GENERATED ALWAYS AS (rating_sum::double precision / NULLIF(rating_count, 0)) STORED,
  status user_status NOT NULL DEFAULT 'active',
  -- It outlives deletion, and then reserves the phone and the CPF until erasure.
  suspension_reason text,
  -- Of the phone that last loaded the user's state. Notifications use it.
  language text NOT NULL DEFAULT 'pt-BR',
  created_at timestamptz NOT NULL,
  CHECK (status = 'deleted' OR phone IS NOT NULL),
  CHECK (status = 'deleted' OR role IS NULL OR name IS NOT NULL),
  CHECK (role IS NULL OR role = 'operator' OR city_id IS NOT NULL)
);
CREATE UNIQUE INDEX users_phone_key ON users (phone) WHERE status <> 'deleted';
CREATE INDEX users_deleted_phone_idx ON users (phone) WHERE status = 'deleted';
CREATE INDEX users_operator_idx ON users (id) WHERE role = 'operator';
CREATE INDEX users_photo_id_idx ON users (photo_id);
CREATE INDEX users_name_prefix_idx ON users (search_name);
CREATE INDEX users_search_idx ON users USING gin (search_name gin_trgm_ops, phone gin_trgm_ops)
  WITH (fastupdate = off);

-- The latest code of a number. Both hashes are keyed, so a copy of the table reveals neither.
CREATE TABLE sign_in_codes (
  phone_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

-- One row per signed-in device. Deleting it revokes that device's tokens.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text UNIQUE,
  previous_refresh_token_hash text UNIQUE,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('face', 'licence', 'vehicle')),
  jpeg bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_owner_id_idx ON photos (owner_id);
ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos;

-- The driver's face photo is users.photo_id, and the last position is in user_positions.
CREATE TABLE driver_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  version integer NOT NULL DEFAULT 1,
  cpf text NOT NULL CHECK (cpf ~ '^\d{11}$'),
  licence_number text NOT NULL CHECK (licence_number ~ '^\d{11}$'),
  licence_photo_id uuid NOT NULL REFERENCES photos,
  vehicle_photo_id uuid NOT NULL REFERENCES photos,
  approval driver_approval NOT NULL DEFAULT 'pending',
  reject_reason text,
  submitted_at timestamptz NOT NULL,
  online boolean NOT NULL DEFAULT false,
  offline_reason text CHECK (offline_reason IN ('offersExpired')),
  consecutive_expired_offer_count integer NOT NULL DEFAULT 0,
  -- Frees the CPF of a deleted account while the row awaits erasure.
  is_deleted boolean NOT NULL DEFAULT false,
  CHECK (NOT online OR approval = 'approved'),
  CHECK ((approval = 'rejected') = (reject_reason IS NOT NULL))
);
CREATE UNIQUE INDEX driver_profiles_cpf_key ON driver_profiles (cpf) WHERE NOT is_deleted;
CREATE INDEX driver_profiles_queue_idx ON driver_profiles (approval, submitted_at, user_id)
  WHERE NOT is_deleted;
CREATE INDEX driver_profiles_licence_photo_id_idx ON driver_profiles (licence_photo_id);
CREATE INDEX driver_profiles_vehicle_photo_id_idx ON driver_profiles (vehicle_photo_id);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  driver_id uuid NOT NULL UNIQUE REFERENCES driver_profiles ON DELETE CASCADE,
  category vehicle_category NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  colour text NOT NULL,
  plate text NOT NULL CHECK (plate ~ '^[A-Z]{3}\d[A-Z0-9]\d{2}$'),
  year integer NOT NULL,
  -- Frees the plate of a deleted account while the row awaits erasure.
  is_deleted boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX vehicles_plate_key ON vehicles (plate) WHERE NOT is_deleted;

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
