// Package migrations embeds the versioned SQL files that goose applies.
package migrations

import "embed"

// Files contains every migration.
//
//go:embed *.sql
var Files embed.FS
