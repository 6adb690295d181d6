package place

import (
	"cmp"
	"slices"
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

const (
	defaultLanguage = "en"
	// A shorter prefix, in bytes, matches too many countries to narrow a search.
	minCountryPrefixSize = 3
)

// Referring to single dictionaries keeps the data of the other languages out of the binary.
var countryNamersByLanguage = map[string]display.Namer{
	"de":      display.German.Regions(),
	"en":      display.English.Regions(),
	"es":      display.Spanish.Regions(),
	"ja":      display.Japanese.Regions(),
	"ko":      display.Korean.Regions(),
	"zh-Hans": display.SimplifiedChinese.Regions(),
	"zh-Hant": display.TraditionalChinese.Regions(),
}

// countryNameOverrides has names from CLDR 48. golang.org/x/text contains CLDR 32, which predates
// some renamings, and lacks the short forms.
var countryNameOverrides = map[string]map[string]string{
	"HK": {
		"de": "Hongkong", "en": "Hong Kong", "es": "Hong Kong",
		"ja": "香港", "ko": "홍콩", "zh-Hans": "香港", "zh-Hant": "香港",
	},
	"MO": {
		"de": "Macau", "en": "Macao", "es": "Macao",
		"ja": "マカオ", "ko": "마카오", "zh-Hans": "澳门", "zh-Hant": "澳門",
	},
	"MK": {
		"de": "Nordmazedonien", "en": "North Macedonia", "es": "Macedonia del Norte",
		"ja": "北マケドニア", "ko": "북마케도니아", "zh-Hans": "北马其顿", "zh-Hant": "北馬其頓",
	},
	"SZ": {
		"de": "Eswatini", "en": "Eswatini", "es": "Esuatini",
		"ja": "エスワティニ", "ko": "에스와티니", "zh-Hans": "斯威士兰", "zh-Hant": "史瓦帝尼",
	},
	"TR": {"en": "Türkiye"},
}

var informalCountryNames = map[string][]string{
	"AE": {"UAE"},
	"CZ": {"Czech Republic"},
	"GB": {"UK", "Great Britain"},
	"KR": {"Korea", "한국"},
	"NL": {"Holland"},
	"TR": {"Turkey"},
}

// getCountryName returns the name of a country in languageTag, or "" for an unknown countryCode.
func getCountryName(countryCode, languageTag string) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return ""
	}
	if _, isSupported := countryNamersByLanguage[languageTag]; !isSupported {
		languageTag = defaultLanguage
	}
	return cmp.Or(countryNameOverrides[countryCode][languageTag], countryNamersByLanguage[languageTag].Name(region))
}

// findCountryCodes returns the codes of the countries with a name, in any supported language, or
// an ISO 3166 code that equals compactText or, if isPrefix, starts with it.
func findCountryCodes(compactText string, isPrefix bool) []string {
	matchesPrefix := isPrefix && len(compactText) >= minCountryPrefixSize
	isMatch := func(name string) bool {
		return name == compactText || matchesPrefix && strings.HasPrefix(name, compactText)
	}
	var countryCodes []string
	for countryCode, names := range getCompactNamesByCountry() {
		if slices.ContainsFunc(names, isMatch) {
			countryCodes = append(countryCodes, countryCode)
		}
	}
	return countryCodes
}

var getCompactNamesByCountry = sync.OnceValue(func() map[string][]string {
	namesByCountry := map[string][]string{}
	for _, region := range display.Values.Regions() {
		if !region.IsCountry() || region.Canonicalize() != region {
			continue
		}
		countryCode := region.String()
		names := append([]string{countryCode, region.ISO3()}, informalCountryNames[countryCode]...)
		for languageTag := range countryNamersByLanguage {
			names = append(names, getCountryName(countryCode, languageTag))
		}
		for _, name := range names {
			namesByCountry[countryCode] = append(namesByCountry[countryCode], strings.Join(tokenizeText(name), ""))
		}
	}
	return namesByCountry
})
