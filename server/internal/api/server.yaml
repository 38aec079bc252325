package: api
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # Uploads, video downloads and the WebSocket are mounted by hand, outside the validator.
  exclude-tags: [streams]
