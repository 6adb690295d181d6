-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE FUNCTION compute_distance_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
-- The spherical law of cosines. Rounding can move the cosine out of the domain of acos.
RETURN 6371 * acos(greatest(-1, least(1,
    sin(radians(lat1)) * sin(radians(lat2))
    + cos(radians(lat1)) * cos(radians(lat2)) * cos(radians(lon2 - lon1)))));

CREATE TYPE feature_kind AS ENUM ('country', 'region', 'city', 'district', 'airport', 'station', 'landmark');

-- The imported GeoNames rows. internal/place/lexemes.go defines the format of the lexemes.
CREATE TABLE features (
    geoname_id bigint PRIMARY KEY,
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    population bigint NOT NULL,
    -- On the scale of log10(population).
    importance float8 NOT NULL,
    kind feature_kind NOT NULL,
    name text NOT NULL,
    normalized_name text NOT NULL,
    country_code text NOT NULL,
    region_code text NOT NULL,
    time_zone text NOT NULL,
    -- The lexemes of every name and code of the feature, and of its country.
    lexemes tsvector NOT NULL,
    -- The lexemes of the primary name only.
    name_lexemes tsvector NOT NULL,
    -- The lexemes that a city or region adds to the places within it.
    address_lexemes tsvector NOT NULL
);

CREATE INDEX features_city_index ON features (country_code, region_code, lat, lon)
WHERE kind = 'city' AND population > 0;

CREATE VIEW features_with_addresses AS
SELECT
    feature.geoname_id,
    feature.lat,
    feature.lon,
    feature.importance,
    feature.importance >= 4 AS is_major,
    feature.name,
    feature.normalized_name,
    coalesce(city.name, '') AS city_name,
    coalesce(region.name, '') AS region_name,
    feature.country_code,
    feature.time_zone,
    feature.name_lexemes,
    feature.lexemes || coalesce(city.address_lexemes, '') || coalesce(region.address_lexemes, '') AS lexemes
FROM features AS feature
LEFT JOIN (
    SELECT DISTINCT ON (country_code, region_code) country_code, region_code, name, address_lexemes
    FROM features
    WHERE kind = 'region' AND region_code <> ''
    ORDER BY country_code, region_code, geoname_id
) AS region USING (country_code, region_code)
-- GeoNames does not state the city of an airport, station or landmark. A gravity model selects
-- one in the same region, so a large city outweighs its suburbs.
LEFT JOIN LATERAL (
    SELECT name, address_lexemes
    FROM (
        SELECT *, population / greatest(compute_distance_km(feature.lat, feature.lon, lat, lon), 3) ^ 2 AS gravity
        FROM features
        WHERE kind = 'city' AND population > 0
            AND country_code = feature.country_code
            AND region_code = feature.region_code
            AND lat BETWEEN feature.lat - 0.4 AND feature.lat + 0.4
            AND lon BETWEEN feature.lon - 0.6 AND feature.lon + 0.6
    ) AS candidate
    WHERE feature.kind IN ('district', 'airport', 'station', 'landmark')
        AND gravity >= 100 -- 10,000 inhabitants at 10 km.
    ORDER BY gravity DESC, geoname_id
    LIMIT 1
) AS city ON true
-- A region that is named after its dominant city, such as Geneva, would only repeat that city.
WHERE feature.kind <> 'region' OR NOT EXISTS (
    SELECT FROM features AS candidate
    WHERE candidate.kind = 'city' AND candidate.population > 0
        AND candidate.country_code = feature.country_code
        AND candidate.region_code = feature.region_code
        AND candidate.population > feature.population / 10
        AND (tsvector_to_array(candidate.lexemes) @> tsvector_to_array(feature.name_lexemes)
            OR tsvector_to_array(feature.lexemes) @> tsvector_to_array(candidate.name_lexemes))
);

-- Builds the two tables that a search reads. An address refers to other features, which can be
-- imported in any order, so every import ends with this procedure. Searches read the previous tables
-- until its last statements. A concurrently refreshed materialized view takes twice as long.
-- +goose StatementBegin
CREATE PROCEDURE rebuild_places() LANGUAGE plpgsql SET jit = off AS $$
BEGIN
    ANALYZE features;
    CREATE TABLE new_places AS SELECT * FROM features_with_addresses;
    CREATE INDEX ON new_places USING gin (lexemes);
    CREATE INDEX ON new_places USING gin (lexemes) WHERE is_major;
    CREATE INDEX ON new_places USING gin (normalized_name gin_trgm_ops);

    -- The words to which a typo can be corrected.
    CREATE TABLE new_major_place_words AS
    SELECT DISTINCT substr(lexeme, 3) COLLATE "C" AS word
    FROM new_places, unnest(tsvector_to_array(lexemes)) AS lexeme
    WHERE is_major AND lexeme ~ '^w/[a-z]+$';
    CREATE UNIQUE INDEX ON new_major_place_words (word);
    ANALYZE new_places, new_major_place_words;

    DROP TABLE IF EXISTS places, major_place_words;
    ALTER TABLE new_places RENAME TO places;
    ALTER TABLE new_major_place_words RENAME TO major_place_words;
END
$$;
-- +goose StatementEnd

CALL rebuild_places();

-- +goose Down
DROP TABLE places, major_place_words;
DROP PROCEDURE rebuild_places;
DROP VIEW features_with_addresses;
DROP TABLE features;
DROP TYPE feature_kind;
DROP FUNCTION compute_distance_km;
