package: api
output: api.gen.go
generate:
  models: true
  echo5-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  # The WebSocket handler needs the raw connection, which a strict handler does not receive.
  exclude-operation-ids: [streamEvents]
compatibility:
  always-prefix-enum-values: true
