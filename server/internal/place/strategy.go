package place

import (
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Sizes are in bytes, because a CJK character is about as selective as three Latin letters.
const (
	minSelectiveQuerySize = 4
	minSelectiveTokenSize = 3
)

// Bonuses are added to the importance of a place, so 1 outweighs a tenfold population.
const (
	exactPrimaryNameBonus    = 3.5
	exactAlternateNameBonus  = 2.5
	primaryNamePrefixBonus   = 2.0
	primaryNameWordsBonus    = 1.3
	alternateNamePrefixBonus = 0.5
	sameAbbreviationBonus    = 0.3
	lowercaseCodeBonus       = 1.0
	uppercaseCodeBonus       = 5.0
	typoPenalty              = 4.5
	similarityWeight         = 8.0
	maxProximityBonus        = 4.0
	// The distance at which the proximity bonus is halved.
	proximityRadiusKm = 250.0
)

// strategy is one way to match a query: a filter on the places table and a bonus for each match.
type strategy struct {
	filter clause.Expr
	bonus  clause.Expr
}

// buildLiteralStrategy matches the tokens as typed, the last one as a prefix.
func buildLiteralStrategy(text string, tokens []string) strategy {
	exactName, namePrefix := buildExactNameQuery(tokens), buildNamePrefixQuery(tokens)
	codeBonus := lowercaseCodeBonus
	if iataCodePattern.MatchString(strings.TrimSpace(text)) {
		codeBonus = uppercaseCodeBonus
	}
	return strategy{
		filter: buildLiteralFilter(tokens),
		bonus: gorm.Expr("coalesce(?, ?, ?, ?, ?, 0) + coalesce(?, 0) + coalesce(?, 0)",
			buildMatchBonus("name_lexemes", exactName, exactPrimaryNameBonus),
			buildMatchBonus("lexemes", exactName, exactAlternateNameBonus),
			buildMatchBonus("name_lexemes", namePrefix, primaryNamePrefixBonus),
			buildMatchBonus("name_lexemes", buildAllWordsQuery(tokens, matchAsTyped), primaryNameWordsBonus),
			buildMatchBonus("lexemes", namePrefix, alternateNamePrefixBonus),
			buildMatchBonus("lexemes", formatLexeme(codeNamespace, strings.Join(tokens, "")), codeBonus),
			buildAbbreviationBonus(tokens)),
	}
}

// buildAbbreviationBonus favors a primary name that has the same abbreviation as tokens: "St. Louis"
// over "Saint-Louis" for "st louis".
func buildAbbreviationBonus(tokens []string) clause.Expr {
	if hasAbbreviation := len(listSpellings(tokens)) > 1; !hasAbbreviation {
		return gorm.Expr("0")
	}
	return buildMatchBonus("name_lexemes", formatLexeme(nameNamespace, strings.Join(tokens, ""))+prefixSuffix, sameAbbreviationBonus)
}

// buildLiteralFilter avoids reading every index entry of an unselective prefix.
func buildLiteralFilter(tokens []string) clause.Expr {
	compactText := strings.Join(tokens, "")
	leadingTokens, lastToken := tokens[:len(tokens)-1], tokens[len(tokens)-1]
	namePrefix := buildNamePrefixQuery(tokens)
	match := joinWithOr(buildMatchQuery(tokens, matchAsTyped), namePrefix)
	switch {
	case len(compactText) < minSelectiveQuerySize:
		wholeName := formatLexeme(nameNamespace, compactText)
		return gorm.Expr("(is_major AND ?) OR ?", buildLexemeFilter(match), buildLexemeFilter(wholeName))
	case len(lastToken) < minSelectiveTokenSize:
		leadingMatch := joinWithOr(buildMatchQuery(leadingTokens, matchWholeToken), namePrefix)
		// IS TRUE keeps the second condition out of the index scan.
		return gorm.Expr("? AND (lexemes @@ ?) IS TRUE", buildLexemeFilter(leadingMatch), match)
	default:
		return buildLexemeFilter(match)
	}
}

// buildTypoStrategy matches any name of a major place, with at most one edit per token. Trigrams
// cannot do this for short names: "lodnon" shares three of its seven with "london".
func buildTypoStrategy(tokens []string, correctionsByToken map[string][]string) strategy {
	match := buildMatchQuery(tokens, newCorrectionMatcher(correctionsByToken))
	correctedName := buildCorrectedNameQuery(tokens, correctionsByToken)
	return strategy{
		filter: gorm.Expr("is_major AND ?", buildLexemeFilter(match)),
		bonus: gorm.Expr("coalesce(?, ?, 0) - ?",
			buildMatchBonus("name_lexemes", correctedName, exactPrimaryNameBonus),
			buildMatchBonus("lexemes", correctedName, exactAlternateNameBonus),
			typoPenalty),
	}
}

// buildSimilarityStrategy matches the primary name of any place by shared trigrams.
func buildSimilarityStrategy(tokens []string) strategy {
	const minSimilarity = 0.4
	normalizedText := strings.Join(tokens, " ")
	similarity := gorm.Expr("similarity(normalized_name, ?)", normalizedText)
	return strategy{
		// Only the % operator, whose default threshold is 0.3, can use the trigram index.
		filter: gorm.Expr("normalized_name % ? AND ? >= ?", normalizedText, similarity, minSimilarity),
		bonus:  gorm.Expr("? * ?", similarity, similarityWeight),
	}
}

// buildLexemeFilter hides tsquery from the planner in a subquery. The planner overestimates the
// matches of a long disjunction and would scan the whole table.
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
