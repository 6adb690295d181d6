package place

import (
	"slices"
	"strings"
)

// prefixSuffix makes the preceding lexeme of a tsquery match as a prefix.
const prefixSuffix = ":*"

// tokenMatcher returns the tsquery operands, any of which matches the token at index in space.
type tokenMatcher func(space namespace, tokens []string, index int) []string

// matchWholeToken matches each spelling of a token.
func matchWholeToken(space namespace, tokens []string, index int) []string {
	return formatLexemes(space, slices.Concat(listSpellings(tokens[index:index+1])...))
}

// matchAsTyped is like matchWholeToken, but matches the last token as a prefix.
func matchAsTyped(space namespace, tokens []string, index int) []string {
	operands := matchWholeToken(space, tokens, index)
	if index == len(tokens)-1 {
		operands[0] += prefixSuffix
	}
	return operands
}

// newCorrectionMatcher extends matchAsTyped by the corrections of a token.
func newCorrectionMatcher(correctionsByToken map[string][]string) tokenMatcher {
	return func(space namespace, tokens []string, index int) []string {
		return append(matchAsTyped(space, tokens, index), formatLexemes(space, correctionsByToken[tokens[index]])...)
	}
}

// buildMatchQuery matches a place that has every token in a name or in its address, and at least
// one in a name.
func buildMatchQuery(tokens []string, match tokenMatcher) string {
	if len(tokens) == 1 {
		return buildAllWordsQuery(tokens, match)
	}
	countries := matchCountries(tokens)
	var anyWord, conditions []string
	for index := range tokens {
		words := match(wordNamespace, tokens, index)
		anyWord = append(anyWord, words...)
		addresses := append(matchAsTyped(addressNamespace, tokens, index), countries[index]...)
		conditions = append(conditions, joinWithOr(slices.Concat(words, addresses)...))
	}
	return joinWithAnd(append(conditions, joinWithOr(anyWord...))...)
}

// matchCountries returns, for each token, the lexemes of the countries that it names alone or
// together with adjacent tokens.
func matchCountries(tokens []string) [][]string {
	lexemesByToken := make([][]string, len(tokens))
	for start := range tokens {
		for end := start + 1; end <= len(tokens); end++ {
			isPrefix := end == len(tokens)
			for _, countryCode := range findCountryCodes(strings.Join(tokens[start:end], ""), isPrefix) {
				for index := start; index < end; index++ {
					lexemesByToken[index] = append(lexemesByToken[index], formatCountryLexeme(countryCode))
				}
			}
		}
	}
	return lexemesByToken
}

// buildAllWordsQuery matches a place that has every token in a name.
func buildAllWordsQuery(tokens []string, match tokenMatcher) string {
	conditions := make([]string, len(tokens))
	for index := range tokens {
		conditions[index] = joinWithOr(match(wordNamespace, tokens, index)...)
	}
	return joinWithAnd(conditions...)
}

// buildExactNameQuery matches a place with a name that equals the first tokens. The remaining
// tokens can be its address, as in "paris texas".
func buildExactNameQuery(tokens []string) string {
	var names []string
	for _, spelling := range listSpellings(tokens) {
		for index := range spelling {
			names = append(names, strings.Join(spelling[:index+1], ""))
		}
	}
	return joinWithOr(formatLexemes(nameNamespace, names)...)
}

// buildCorrectedNameQuery extends buildExactNameQuery by the correction of any one token.
func buildCorrectedNameQuery(tokens []string, correctionsByToken map[string][]string) string {
	queries := []string{buildExactNameQuery(tokens)}
	for index, token := range tokens {
		for _, correction := range correctionsByToken[token] {
			correctedTokens := slices.Clone(tokens)
			correctedTokens[index] = correction
			queries = append(queries, buildExactNameQuery(correctedTokens))
		}
	}
	return joinWithOr(queries...)
}

// buildNamePrefixQuery matches a place with a name that starts with tokens, ignoring spaces.
func buildNamePrefixQuery(tokens []string) string {
	var operands []string
	for _, spelling := range listSpellings(tokens) {
		operands = append(operands, formatLexeme(nameNamespace, strings.Join(spelling, ""))+prefixSuffix)
	}
	return joinWithOr(operands...)
}

func joinWithOr(operands ...string) string {
	return "(" + strings.Join(operands, " | ") + ")"
}

func joinWithAnd(operands ...string) string {
	return "(" + strings.Join(operands, " & ") + ")"
}
