package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IFSC, OTP, PIN, UPI, VPA]
  # The live event schemas belong to no operation.
  skip-prune: true
