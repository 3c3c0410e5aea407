package: api
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IFSC, OTP, PIN, UPI, VPA]
