package account

import (
	"errors"
	"regexp"
	"strings"

	"golang.org/x/crypto/blake2b"
)

// ErrMalformedKey means that a sync key is not 26 Crockford base32 characters.
var ErrMalformedKey = errors.New("syncKey must have 26 Crockford base32 characters")

var (
	canonicalKeyPattern = regexp.MustCompile(`^[0-9A-HJKMNP-TV-Z]{26}$`)
	// Crockford base32 reads I and L as 1, and O as 0.
	keyNormalizer = strings.NewReplacer(" ", "", "-", "", "I", "1", "L", "1", "O", "0")
)

// hashSyncKey returns the hash under which an account is stored. A key has 128 random bits, so it
// needs neither a salt nor a slow hash.
func hashSyncKey(syncKey string) ([]byte, error) {
	canonicalKey := keyNormalizer.Replace(strings.ToUpper(syncKey))
	if !canonicalKeyPattern.MatchString(canonicalKey) {
		return nil, ErrMalformedKey
	}
	hash := blake2b.Sum256([]byte(canonicalKey))
	return hash[:], nil
}
