package place

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTokenizeText(t *testing.T) {
	for _, test := range []struct {
		name     string
		text     string
		expected []string
	}{
		{"splits at punctuation", "Frankfurt (Oder), DE", []string{"frankfurt", "oder", "de"}},
		{"removes diacritics", "São Tomé İzmir", []string{"sao", "tome", "izmir"}},
		{"folds letters without a decomposition", "Łódź Tromsø Gießen", []string{"lodz", "tromso", "giessen"}},
		{"joins at apostrophes", "O'Hare King’s", []string{"ohare", "kings"}},
		{"folds character width", "ＮＲＴ　ﾊﾟﾘ", []string{"nrt", "パリ"}},
		{"keeps Japanese voicing marks", "パリ バリ", []string{"パリ", "バリ"}},
		{"keeps Indic vowel signs", "दिल्ली", []string{"दिल्ली"}},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, tokenizeText(test.text))
		})
	}
}
