package place

import (
	"regexp"
	"strings"

	"gorm.io/gorm"
)

// Nearly every edit of a shorter token is a word, and each letter adds about 50 edits to look up.
var correctableTokenPattern = regexp.MustCompile(`^[a-z]{4,24}$`)

// A longer query is a street address rather than a misspelled name.
const maxCorrectableTokenCount = 5

// findCorrections maps each token to the words of major places that are one edit from it. It omits
// a token without such a word.
func findCorrections(db *gorm.DB, tokens []string) (map[string][]string, error) {
	correctionsByToken := map[string][]string{}
	if len(tokens) > maxCorrectableTokenCount {
		return correctionsByToken, nil
	}
	for _, token := range tokens {
		if !correctableTokenPattern.MatchString(token) {
			continue
		}
		// GORM would expand a slice into hundreds of parameters, and so prepare many statements.
		edits := strings.Join(listSingleEdits(token), " ")
		var words []string
		err := db.Table("major_place_words").
			Where("word = ANY (string_to_array(?, ' ')) AND word <> ?", edits, token).
			Pluck("word", &words).Error
		if err != nil {
			return nil, err
		}
		if len(words) > 0 {
			correctionsByToken[token] = words
		}
	}
	return correctionsByToken, nil
}

// listSingleEdits returns the strings that one insertion, deletion, substitution or transposition
// makes of token, which must consist of the letters a to z.
func listSingleEdits(token string) []string {
	var edits []string
	for index := range len(token) + 1 {
		head, tail := token[:index], token[index:]
		for letter := 'a'; letter <= 'z'; letter++ {
			edits = append(edits, head+string(letter)+tail)
			if len(tail) >= 1 {
				edits = append(edits, head+string(letter)+tail[1:])
			}
		}
		if len(tail) >= 1 {
			edits = append(edits, head+tail[1:])
		}
		if len(tail) >= 2 {
			edits = append(edits, head+tail[1:2]+tail[:1]+tail[2:])
		}
	}
	return edits
}
