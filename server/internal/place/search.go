package place

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	searchTimeout = 5 * time.Second
	// No name and address have more tokens, and the cost of a tsquery grows with their count.
	maxTokenCount = 16
	// A shorter prefix matches too many places to rank, so it is limited to the major ones. The
	// unit is the byte, because a CJK character is about as selective as three Latin letters.
	minSelectiveQuerySize = 4
	// Each letter adds about 50 edits to the tsquery of the typo strategy.
	maxCorrectableQuerySize = 32
	minTrigramSimilarity    = 0.4
)

// Bonuses are added to the importance of a place, so 1 outweighs a tenfold population.
const (
	exactPrimaryNameBonus    = 3.5
	exactAlternateNameBonus  = 2.5
	primaryNamePrefixBonus   = 2.0
	primaryNameWordsBonus    = 1.3
	alternateNamePrefixBonus = 0.5
	lowercaseCodeBonus       = 1.0
	uppercaseCodeBonus       = 5.0
	similarityWeight         = 8.0
	maxProximityBonus        = 4.0
	// The distance at which the proximity bonus is halved.
	proximityRadiusKm = 250.0
)

// strategy is one way to match a query: a filter on the places view and a bonus for each match.
type strategy struct {
	filter clause.Expr
	bonus  clause.Expr
}

// strategyBuilders are tried in order until one matches a place.
var strategyBuilders = []func(text string, tokens []string) strategy{
	buildLiteralStrategy,
	buildTypoStrategy,
	buildSimilarityStrategy,
}

// Search returns up to ten places for query, the best match first. The slice is never nil.
func (s *Store) Search(ctx context.Context, query Query) ([]Place, error) {
	if err := query.validate(); err != nil {
		return nil, err
	}
	tokens := tokenizeText(query.Text)
	if len(tokens) == 0 || len(tokens) > maxTokenCount {
		return []Place{}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()
	for _, buildStrategy := range strategyBuilders {
		candidates, err := s.findCandidates(ctx, buildStrategy(query.Text, tokens), query.Near)
		if err != nil {
			return nil, fmt.Errorf("search places: %w", err)
		}
		if len(candidates) > 0 {
			return buildResults(candidates, query.Language), nil
		}
	}
	return []Place{}, nil
}

func (s *Store) findCandidates(ctx context.Context, strategy strategy, near *Coordinates) ([]candidate, error) {
	order := gorm.Expr("importance + ? + ? DESC, geoname_id", strategy.bonus, buildProximityBonus(near))
	var candidates []candidate
	err := s.db.WithContext(ctx).
		Table("places").
		Select("geoname_id, name, city_name, region_name, country_code, lat, lon, time_zone").
		Where(strategy.filter).
		Order(clause.OrderBy{Expression: order}).
		Limit(maxCandidateCount).
		Find(&candidates).Error
	return candidates, err
}

// buildLiteralStrategy matches the tokens as typed, the last one as a prefix.
func buildLiteralStrategy(text string, tokens []string) strategy {
	compactText := strings.Join(tokens, "")
	exactName, namePrefix := buildExactNameQuery(tokens), buildNamePrefixQuery(tokens)
	match := joinWithOr([]string{buildMatchQuery(tokens, matchAsTyped), namePrefix})

	filter := buildLexemeFilter(match)
	if len(compactText) < minSelectiveQuerySize {
		filter = gorm.Expr("(is_major AND ?) OR ?",
			filter, buildLexemeFilter(formatLexeme(nameNamespace, compactText)))
	}
	codeBonus := lowercaseCodeBonus
	if iataCodePattern.MatchString(strings.TrimSpace(text)) {
		codeBonus = uppercaseCodeBonus
	}
	return strategy{
		filter: filter,
		bonus: gorm.Expr("coalesce(?, ?, ?, ?, ?, 0) + coalesce(?, 0)",
			buildMatchBonus("name_lexemes", exactName, exactPrimaryNameBonus),
			buildMatchBonus("lexemes", exactName, exactAlternateNameBonus),
			buildMatchBonus("name_lexemes", namePrefix, primaryNamePrefixBonus),
			buildMatchBonus("name_lexemes", buildAllWordsQuery(tokens, matchAsTyped), primaryNameWordsBonus),
			buildMatchBonus("lexemes", namePrefix, alternateNamePrefixBonus),
			buildMatchBonus("lexemes", formatLexeme(codeNamespace, compactText), codeBonus)),
	}
}

// buildTypoStrategy matches any name of a major place, with at most one edit per token. Trigrams
// cannot do this for short names: "lodnon" shares three of its seven with "london".
func buildTypoStrategy(_ string, tokens []string) strategy {
	if len(strings.Join(tokens, "")) > maxCorrectableQuerySize {
		return strategy{filter: gorm.Expr("false"), bonus: gorm.Expr("0")}
	}
	correctedName := buildCorrectedNameQuery(tokens)
	return strategy{
		filter: gorm.Expr("is_major AND ?", buildLexemeFilter(buildMatchQuery(tokens, matchWithTypo))),
		bonus: gorm.Expr("coalesce(?, ?, 0)",
			buildMatchBonus("name_lexemes", correctedName, exactPrimaryNameBonus),
			buildMatchBonus("lexemes", correctedName, exactAlternateNameBonus)),
	}
}

// buildSimilarityStrategy matches the primary name of any place by shared trigrams.
func buildSimilarityStrategy(_ string, tokens []string) strategy {
	normalizedText := strings.Join(tokens, " ")
	similarity := gorm.Expr("similarity(normalized_name, ?)", normalizedText)
	return strategy{
		// Only the % operator, whose default threshold is 0.3, can use the trigram index.
		filter: gorm.Expr("normalized_name % ? AND ? >= ?", normalizedText, similarity, minTrigramSimilarity),
		bonus:  gorm.Expr("? * ?", similarity, similarityWeight),
	}
}

// buildLexemeFilter hides tsquery from the planner in a subquery. The planner overestimates the
// matches of a long disjunction and would scan the whole view, which is about 100 times slower.
func buildLexemeFilter(tsquery string) clause.Expr {
	return gorm.Expr("lexemes @@ (SELECT CAST(? AS tsquery))", tsquery)
}

// buildMatchBonus evaluates to bonus if column matches tsquery, and to NULL otherwise.
func buildMatchBonus(column, tsquery string, bonus float64) clause.Expr {
	return gorm.Expr("CASE WHEN ? @@ ? THEN CAST(? AS float8) END", clause.Column{Name: column}, tsquery, bonus)
}

func buildProximityBonus(near *Coordinates) clause.Expr {
	if near == nil {
		return gorm.Expr("0")
	}
	origin := near.round()
	return gorm.Expr("? / (1 + (compute_distance_km(lat, lon, ?, ?) / ?) ^ 2)",
		maxProximityBonus, origin.Lat, origin.Lon, proximityRadiusKm)
}
