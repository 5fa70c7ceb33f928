version: '2'
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  enable: [depguard, errorlint, forbidigo, nolintlint, revive, unconvert]
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - { pkg: turnout/server/dev, desc: production code must not import dev tooling }
            - { pkg: turnout/server/test, desc: production code must not import fakes }
    forbidigo:
      forbid:
        - { pattern: '^time\.Now$', msg: use tx.Now or the injected clock }
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # Deadlines and latencies are real time, not business time.
      - path: ^(bench|test|internal/(clock|httpapi|liveupdate))/|_test\.go$
        linters: [forbidigo]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [turnout/server]
