package place

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
)

const (
	searchTimeout = 5 * time.Second
	// The cost of a tsquery grows with its tokens, and no name with its address needs more.
	maxTokenCount = 16
	// A literal match with a lower score can be the accident of a typo: "bierut" finds Bierutów.
	minConclusiveScore = 7
)

// Search returns up to ten places for query, the best match first. The slice is never nil.
func (s *Store) Search(ctx context.Context, query Query) ([]Place, error) {
	if err := query.validate(); err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()
	candidates, err := findCandidates(s.db.WithContext(ctx), query)
	if err != nil {
		return nil, fmt.Errorf("search places: %w", err)
	}
	return buildResults(candidates, query.Language), nil
}

// findCandidates runs a more tolerant strategy only if the preceding ones are inconclusive.
func findCandidates(db *gorm.DB, query Query) ([]candidate, error) {
	tokens := tokenizeText(query.Text)
	if len(tokens) == 0 || len(tokens) > maxTokenCount {
		return nil, nil
	}
	candidates, err := runStrategy(db, buildLiteralStrategy(query.Text, tokens), query.Near)
	if err != nil {
		return nil, err
	}
	if !isConclusive(candidates, tokens) {
		typoMatches, err := findTypoMatches(db, tokens, query.Near)
		if err != nil {
			return nil, err
		}
		candidates = append(candidates, typoMatches...)
		slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.Score, a.Score) })
	}
	if len(candidates) == 0 {
		return runStrategy(db, buildSimilarityStrategy(tokens), query.Near)
	}
	return candidates, nil
}

// isConclusive accepts any literal match of several tokens, which is rarely an accident.
func isConclusive(literalMatches []candidate, tokens []string) bool {
	return len(literalMatches) > 0 && (len(tokens) > 1 || literalMatches[0].Score >= minConclusiveScore)
}

func findTypoMatches(db *gorm.DB, tokens []string, near *Coordinates) ([]candidate, error) {
	correctionsByToken, err := findCorrections(db, tokens)
	if err != nil || len(correctionsByToken) == 0 {
		return nil, err
	}
	return runStrategy(db, buildTypoStrategy(tokens, correctionsByToken), near)
}

func runStrategy(db *gorm.DB, strategy strategy, near *Coordinates) ([]candidate, error) {
	var candidates []candidate
	err := db.Table("places").
		Select("geoname_id, name, city_name, region_name, country_code, lat, lon, time_zone, "+
			"importance + ? + ? AS score", strategy.bonus, buildProximityBonus(near)).
		Where(strategy.filter).
		Order("score DESC, geoname_id").
		Limit(maxCandidateCount).
		Find(&candidates).Error
	return candidates, err
}
