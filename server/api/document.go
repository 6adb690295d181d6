// Package api contains the OpenAPI document and the server interface generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument parses openapi.yaml and resolves its references.
func LoadDocument() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return document, nil
}
