// Package server embeds the API contract, which lives in the module's root directory.
package server

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
