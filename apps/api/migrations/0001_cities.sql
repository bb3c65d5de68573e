-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- The API's times are Unix milliseconds. node-postgres reads double precision as a number.
CREATE FUNCTION to_epoch_ms(instant timestamptz) RETURNS double precision
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN round(date_part('epoch', instant) * 1000);

CREATE TYPE vehicle_category AS ENUM ('moto', 'car', 'car_plus');

CREATE TABLE cities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  state text NOT NULL CHECK (state ~ '^[A-Z]{2}$'),
  center_lat double precision NOT NULL,
  center_lng double precision NOT NULL,
  radius_km integer NOT NULL CHECK (radius_km > 0),
  time_zone text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  UNIQUE (name, state)
);

CREATE TABLE fare_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  city_id uuid NOT NULL REFERENCES cities,
  category vehicle_category NOT NULL,
  base_cents integer NOT NULL CHECK (base_cents >= 0),
  per_km_cents integer NOT NULL CHECK (per_km_cents >= 0),
  per_min_cents integer NOT NULL CHECK (per_min_cents >= 0),
  minimum_cents integer NOT NULL CHECK (minimum_cents >= 0),
  search_radius_km integer NOT NULL CHECK (search_radius_km > 0),
  active boolean NOT NULL,
  UNIQUE (city_id, category)
);
