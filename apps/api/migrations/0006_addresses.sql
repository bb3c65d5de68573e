-- Up Migration

-- A re-import replaces this row, so a new id tells a server that its search index is stale.
CREATE TABLE address_imports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  city_id uuid NOT NULL UNIQUE REFERENCES cities
);

-- What a search can find. A street has one row for each neighbourhood that it crosses.
CREATE TABLE address_entries (
  import_id integer NOT NULL REFERENCES address_imports ON DELETE CASCADE,
  entry_index integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('street', 'neighbourhood', 'pointOfInterest')),
  label text NOT NULL,
  detail text NOT NULL,
  aliases text[] NOT NULL,
  keywords text NOT NULL,
  importance real NOT NULL CHECK (importance BETWEEN 0 AND 1),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (import_id, entry_index)
);

-- House numbers, unnumbered points along each street, and points of interest, as (lng, lat).
CREATE TABLE address_points (
  import_id integer NOT NULL REFERENCES address_imports ON DELETE CASCADE,
  entry_index integer NOT NULL,
  house_number integer CHECK (house_number > 0),
  position point NOT NULL
);
CREATE INDEX address_points_house_number ON address_points (import_id, entry_index, house_number);
CREATE INDEX address_points_position ON address_points USING spgist (position);
