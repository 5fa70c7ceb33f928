package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
  skip-prune: true
  # Operations that need the *gin.Context (uploads, downloads, pages, the socket) have plain Gin handlers.
  exclude-tags: [raw]
