-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE cities (
  id integer PRIMARY KEY, -- GeoNames id
  name text NOT NULL,
  region_code text NOT NULL,
  region text,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  population integer NOT NULL,
  time_zone text NOT NULL,
  is_settlement boolean NOT NULL -- false for neighbourhoods and former settlements
);
CREATE INDEX cities_position_index ON cities USING gist (point(lon, lat));

-- One row per folded spelling. The import writes both tables in one transaction and nothing updates
-- them, so there is no foreign key to check for every row.
CREATE TABLE city_names (
  name text COLLATE "C" NOT NULL,
  city_id integer NOT NULL,
  weight real NOT NULL
);
CREATE INDEX city_names_name_index ON city_names (name) INCLUDE (weight, city_id);

-- The partial indexes keep short prefixes and similarity searches off the long tail of villages.
CREATE INDEX city_names_prominent_index ON city_names (name) INCLUDE (weight, city_id) WHERE weight >= 20000;
CREATE INDEX city_names_trigram_index ON city_names USING gin (name gin_trgm_ops) WHERE weight >= 20000;

-- Down Migration
DROP TABLE city_names, cities;
