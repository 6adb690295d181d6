package place

import (
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

const defaultLanguage = "en"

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

// getCountryName returns the name of a country in languageTag, or "" for an unknown countryCode.
func getCountryName(countryCode, languageTag string) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return ""
	}
	namer, ok := countryNamersByLanguage[languageTag]
	if !ok {
		namer = countryNamersByLanguage[defaultLanguage]
	}
	return namer.Name(region)
}

// findCountryCode returns the code of the country whose name, in any supported language, or whose
// ISO 3166 code consists of tokens.
func findCountryCode(tokens []string) (countryCode string, ok bool) {
	countryCode, ok = getCountryCodesByName()[strings.Join(tokens, "")]
	return countryCode, ok
}

var getCountryCodesByName = sync.OnceValue(func() map[string]string {
	codesByName := map[string]string{
		"czechrepublic": "CZ", "holland": "NL", "hongkong": "HK", "korea": "KR",
		"turkiye": "TR", "uae": "AE", "uk": "GB",
	}
	for _, region := range display.Values.Regions() {
		if !region.IsCountry() || region.Canonicalize() != region {
			continue
		}
		names := []string{region.String(), region.ISO3()}
		for _, namer := range countryNamersByLanguage {
			names = append(names, namer.Name(region))
		}
		for _, name := range names {
			codesByName[strings.Join(tokenizeText(name), "")] = region.String()
		}
	}
	return codesByName
})
