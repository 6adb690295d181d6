package place

import (
	"regexp"
	"slices"
	"strings"
)

// A lexeme is a namespace followed by normalized text. Namespaces take the role of tsvector
// weights, which a GIN index does not store.
type namespace string

const (
	// A token of a name: "w/new" and "w/york".
	wordNamespace namespace = "w/"
	// All tokens of a name, concatenated: "n/newyork".
	nameNamespace namespace = "n/"
	// A token of the enclosing city, region or country: "a/texas".
	addressNamespace namespace = "a/"
	// The IATA code of an airport: "c/nrt".
	codeNamespace namespace = "c/"
)

// maxLexemeSize is PostgreSQL's limit in bytes. Normalization can expand valid text beyond it.
const maxLexemeSize = 2046

var (
	iataCodePattern = regexp.MustCompile(`^[A-Z]{3}$`)
	// Most admin1 codes are numeric. The others are abbreviations that people type, such as "TX".
	regionAbbreviationPattern = regexp.MustCompile(`^[A-Z]+$`)
	// GeoNames adds a lowercase transliteration of every non-Latin name. They match unrelated
	// queries: Paris has "ba li".
	transliterationPattern = regexp.MustCompile(`^[a-z][^A-Z]*$`)
)

// formatLexeme returns the lexeme for token, quoted for a tsvector or tsquery literal.
func formatLexeme(space namespace, token string) string {
	lexeme := string(space) + token
	if len(lexeme) > maxLexemeSize {
		lexeme = strings.ToValidUTF8(lexeme[:maxLexemeSize], "")
	}
	return "'" + lexeme + "'"
}

func formatLexemes(space namespace, tokens []string) []string {
	lexemes := make([]string, len(tokens))
	for index, token := range tokens {
		lexemes[index] = formatLexeme(space, token)
	}
	return lexemes
}

// formatVector returns the tsvector literal of lexemes. PostgreSQL sorts and deduplicates it.
func formatVector(lexemes []string) string {
	return strings.Join(lexemes, " ")
}

func listNameLexemes(name string) []string {
	var lexemes []string
	for _, tokens := range listSpellings(tokenizeText(name)) {
		lexemes = append(lexemes, formatLexeme(nameNamespace, strings.Join(tokens, "")))
		lexemes = append(lexemes, formatLexemes(wordNamespace, tokens)...)
	}
	return lexemes
}

func listAddressLexemes(name string) []string {
	return formatLexemes(addressNamespace, slices.Concat(listSpellings(tokenizeText(name))...))
}

// listPrimaryNameLexemes also makes the trailing words of an airport a name, because people omit
// the leading city: "Heathrow Airport" for "London Heathrow Airport".
func listPrimaryNameLexemes(name string, kind featureKind) []string {
	lexemes := listNameLexemes(name)
	if kind == kindAirport {
		for tokens := tokenizeText(name); len(tokens) > 2; tokens = tokens[1:] {
			lexemes = append(lexemes, formatLexeme(nameNamespace, strings.Join(tokens[1:], "")))
		}
	}
	return lexemes
}

func listAlternateNameLexemes(name string, kind featureKind) []string {
	switch {
	case transliterationPattern.MatchString(name):
		return nil
	case !iataCodePattern.MatchString(name):
		return listNameLexemes(name)
	case kind == kindAirport:
		return append(listNameLexemes(name), formatLexeme(codeNamespace, strings.ToLower(name)))
	default:
		// Many cities list the code of their airport. As a word only, it ranks below the airport.
		return formatLexemes(wordNamespace, tokenizeText(name))
	}
}

// listSecondaryLexemes returns the lexemes of the alternate names, region code and country of row.
func listSecondaryLexemes(row geoNamesRow, kind featureKind) []string {
	var lexemes []string
	for _, name := range row.alternateNames {
		lexemes = append(lexemes, listAlternateNameLexemes(name, kind)...)
	}
	if regionAbbreviationPattern.MatchString(row.regionCode) {
		lexemes = append(lexemes, listAddressLexemes(row.regionCode)...)
	}
	return append(lexemes, formatCountryLexeme(row.countryCode))
}

// formatCountryLexeme returns the one lexeme that stands for all names of a country. It keeps the
// uppercase countryCode, so it differs from every token, such as the state abbreviation "a/de".
func formatCountryLexeme(countryCode string) string {
	return formatLexeme(addressNamespace, countryCode)
}
