package: contract
output: internal/contract/contract.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
output-options:
  skip-prune: true
  # api/socket.go serves the handshake, because a generated handler cannot upgrade a connection.
  exclude-operation-ids: [openSocket]
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
