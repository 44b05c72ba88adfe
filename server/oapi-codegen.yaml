package: contract
output: internal/contract/contract.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
