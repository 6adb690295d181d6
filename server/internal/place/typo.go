package place

import (
	"regexp"
	"slices"
	"strings"
)

// Nearly every edit of a shorter token is the name of some place.
var correctableTokenPattern = regexp.MustCompile(`^[a-z]{4,}$`)

// isCorrectable reports whether tokens have edits, and few enough for one tsquery.
func isCorrectable(tokens []string) bool {
	const maxQuerySize = 32 // Each letter adds about 50 edits.
	return len(strings.Join(tokens, "")) <= maxQuerySize &&
		slices.ContainsFunc(tokens, correctableTokenPattern.MatchString)
}

// listSingleEdits returns the strings that one insertion, deletion, substitution or transposition
// makes of token. It returns nil unless token consists of at least four letters a to z.
func listSingleEdits(token string) []string {
	if !correctableTokenPattern.MatchString(token) {
		return nil
	}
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
	slices.Sort(edits)
	return slices.Compact(edits)
}
