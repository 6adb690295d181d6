package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	document, err := api.LoadDocument()

	require.NoError(t, err)
	assert.NoError(t, document.Validate(t.Context()))
}
