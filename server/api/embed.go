// Package api embeds the OpenAPI document, which the server validates requests against.
package api

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
