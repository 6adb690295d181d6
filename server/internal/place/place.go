// Package place imports GeoNames dumps into PostgreSQL and searches them by name.
package place

import (
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Place is a search result.
type Place struct {
	// ID depends only on the GeoNames id, so it is the same in every import and deployment.
	ID         uuid.UUID
	Name       string
	Address    string
	Lat        float64
	Lon        float64
	ProviderID string
	// TimeZone is an IANA zone id, or empty when it is unknown.
	TimeZone string
}

// Coordinates is a WGS 84 position in degrees.
type Coordinates struct {
	Lat float64
	Lon float64
}

func (c Coordinates) isValid() bool {
	return c.Lat >= -90 && c.Lat <= 90 && c.Lon >= -180 && c.Lon <= 180
}

// round limits c to seven decimals, about a centimeter. PostgreSQL raises an underflow error when
// it computes a distance from a value such as 1e-323.
func (c Coordinates) round() Coordinates {
	const scale = 1e7
	return Coordinates{Lat: math.Round(c.Lat*scale) / scale, Lon: math.Round(c.Lon*scale) / scale}
}

// Store imports and searches places.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on the migrated database db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}
