package place

import (
	"math"
	"slices"
	"strings"
)

type featureKind string

const (
	kindCountry  featureKind = "country"
	kindRegion   featureKind = "region"
	kindCity     featureKind = "city"
	kindDistrict featureKind = "district"
	kindAirport  featureKind = "airport"
	kindStation  featureKind = "station"
	kindLandmark featureKind = "landmark"
)

// GeoNames feature codes: https://www.geonames.org/export/codes.html
var (
	countryFeatureCodes     = []string{"PCL", "PCLD", "PCLF", "PCLI", "PCLIX", "PCLS"}
	uninhabitedFeatureCodes = []string{"PPLH", "PPLQ", "PPLW"}
	stationFeatureCodes     = []string{"RSTN", "MTRO", "BUSTN", "FYT"}
	outdoorFeatureCodes     = []string{"AMUS", "BCH", "FLLS", "ISL", "ISLS", "LK", "MT", "PRK", "VLC"}
)

// Importance is on the scale of log10(population), so 1 equals a tenfold population.
const (
	nationalCapitalBonus = 0.6
	regionalCapitalBonus = 0.2
	// A country or region ranks below a large city of the same name, such as Washington.
	areaPenalty       = 0.5
	maxAreaImportance = 5.6
	// The importance of a feature without inhabitants grows with its count of alternate names.
	airportBaseImportance  = 3
	stationBaseImportance  = 2.5
	landmarkBaseImportance = 2
	alternateNameWeight    = 1.5
)

// feature is a row of the features table.
type feature struct {
	GeonameID      int64 `gorm:"primaryKey;autoIncrement:false"`
	Lat            float64
	Lon            float64
	Population     int64
	Importance     float64
	Kind           featureKind
	Name           string
	NormalizedName string
	CountryCode    string
	RegionCode     string
	TimeZone       string
	Lexemes        string
	NameLexemes    string
	AddressLexemes string
}

func newFeature(row geoNamesRow, kind featureKind) feature {
	nameLexemes := listPrimaryNameLexemes(row.name, kind)
	return feature{
		GeonameID:      row.id,
		Lat:            row.coordinates.Lat,
		Lon:            row.coordinates.Lon,
		Population:     row.population,
		Importance:     computeImportance(row, kind),
		Kind:           kind,
		Name:           row.name,
		NormalizedName: strings.Join(tokenizeText(row.name), " "),
		CountryCode:    row.countryCode,
		RegionCode:     row.regionCode,
		TimeZone:       row.timeZone,
		Lexemes:        formatVector(slices.Concat(nameLexemes, listSecondaryLexemes(row, kind))),
		NameLexemes:    formatVector(nameLexemes),
		AddressLexemes: formatVector(listAddressLexemes(row.name)),
	}
}

// classifyRow returns false for a feature that is not a destination, such as a stream or a county.
func classifyRow(row geoNamesRow) (featureKind, bool) {
	class, code := row.featureClass, row.featureCode
	switch {
	case slices.Contains(countryFeatureCodes, code):
		return kindCountry, true
	case code == "ADM1":
		return kindRegion, true
	case code == "PPLX":
		return kindDistrict, true
	case class == "P" && !slices.Contains(uninhabitedFeatureCodes, code):
		return kindCity, true
	case code == "AIRP":
		return kindAirport, true
	case slices.Contains(stationFeatureCodes, code):
		return kindStation, true
	case class == "P" || class == "S" || slices.Contains(outdoorFeatureCodes, code):
		return kindLandmark, true
	default:
		return "", false
	}
}

func computeImportance(row geoNamesRow, kind featureKind) float64 {
	byPopulation := math.Log10(float64(row.population) + 10)
	byNameCount := alternateNameWeight * math.Log10(float64(len(row.alternateNames)+1))
	switch {
	case kind == kindCountry || kind == kindRegion:
		return min(byPopulation-areaPenalty, maxAreaImportance)
	case kind == kindAirport:
		return max(byPopulation, airportBaseImportance+byNameCount)
	case kind == kindStation:
		return max(byPopulation, stationBaseImportance+byNameCount)
	case kind == kindLandmark:
		return max(min(byPopulation, maxAreaImportance), landmarkBaseImportance+byNameCount)
	case row.featureCode == "PPLC":
		return byPopulation + nationalCapitalBonus
	case row.featureCode == "PPLA":
		return byPopulation + regionalCapitalBonus
	default:
		return byPopulation
	}
}
