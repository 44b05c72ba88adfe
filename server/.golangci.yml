version: '2'
run:
  allow-parallel-runners: true
linters:
  enable: [bodyclose, errorlint, misspell, nilnil, revive, testifylint, unconvert, unparam]
  settings:
    misspell:
      ignore-rules: [licence, cancelled]
formatters:
  enable: [gofmt]
