version: '2'
run:
  allow-serial-runners: true
linters:
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      exhaustive,
      forbidigo,
      gosec,
      noctx,
      sqlclosecheck,
      unconvert,
      unparam,
    ]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      forbid:
        - { pattern: AutoMigrate, msg: Schema changes are goose migrations. }
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!**/dev/**', '!**/*test/**', '!$test']
          deny:
            - { pkg: hahlo/server/dev, desc: Only the dev entry point hands in stand-ins. }
        computation:
          files: ['**/internal/analysis/**', '**/internal/mensuration/**']
          deny:
            - { pkg: net/http, desc: The analysis and the formulas are independent of HTTP. }
            - { pkg: gorm.io, desc: The analysis and the formulas are independent of storage. }
            - {
                pkg: github.com/hibiken/asynq,
                desc: The analysis and the formulas are independent of the queue.,
              }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
