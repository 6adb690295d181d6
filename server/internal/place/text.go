package place

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// characterReplacer folds the Latin letters that Unicode does not decompose, and removes
// apostrophes so that "O'Hare" is one token.
var characterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "þ", "th",
	"ø", "o", "ł", "l", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "ς", "σ",
	"'", "", "‘", "", "’", "", "ʻ", "", "ʼ", "", "`", "",
)

// canonicalTokens maps abbreviations and their variants to one spelling.
var canonicalTokens = map[string]string{
	"ft":     "fort",
	"hbf":    "hauptbahnhof",
	"intl":   "international",
	"mt":     "mount",
	"sainte": "saint",
	"sankt":  "saint",
	"sint":   "saint",
	"st":     "saint",
	"ste":    "saint",
	"stn":    "station",
}

// tokenizeText splits text into lowercase tokens without diacritics. A token contains only
// letters, digits and marks, so it has no meaning in the syntax of tsvector and tsquery.
//
// This is done in Go because PostgreSQL's case folding depends on the locale of the database.
func tokenizeText(text string) []string {
	folded := strings.Map(foldRune, norm.NFKD.String(text))
	return strings.FieldsFunc(norm.NFC.String(characterReplacer.Replace(folded)), isSeparator)
}

// foldRune drops only the Combining Diacritical Marks block. Other marks distinguish names, such
// as パリ (Paris) and バリ (Bali).
func foldRune(r rune) rune {
	if r >= '\u0300' && r <= '\u036f' {
		return -1
	}
	return unicode.ToLower(r)
}

func isSeparator(r rune) bool {
	return !unicode.IsLetter(r) && !unicode.IsDigit(r) && !unicode.IsMark(r)
}

// listSpellings returns tokens, followed by its canonical spelling if that differs.
func listSpellings(tokens []string) [][]string {
	canonical := slices.Clone(tokens)
	for index, token := range tokens {
		if canonicalToken, ok := canonicalTokens[token]; ok {
			canonical[index] = canonicalToken
		}
	}
	if slices.Equal(canonical, tokens) {
		return [][]string{tokens}
	}
	return [][]string{tokens, canonical}
}
