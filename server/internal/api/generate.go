// Package api holds the types and Gin routes generated from api/openapi.yaml.
package api

//go:generate go tool oapi-codegen -config models.yaml ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml ../../api/openapi.yaml
