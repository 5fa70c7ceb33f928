// Package migrations embeds the SQL migrations that goose runs.
package migrations

import "embed"

// Files holds the migrations.
//
//go:embed *.sql
var Files embed.FS
