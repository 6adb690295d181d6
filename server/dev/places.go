package main

import (
	"context"
	"fmt"
	"os"
	"slices"
	"strings"

	"gorm.io/gorm"

	"zonebell/server/internal/place"
)

// firstImportLineCount lines, which are the largest places of the seed, have their own import, so
// that search finds them within seconds.
const firstImportLineCount = 10_000

// seedPlaces imports the GeoNames file at path, unless an earlier run completed both its imports.
func seedPlaces(ctx context.Context, db *gorm.DB, path string) error {
	var storedCount int64
	if err := db.WithContext(ctx).Table("features").Count(&storedCount).Error; err != nil {
		return fmt.Errorf("count features: %w", err)
	}
	if storedCount > firstImportLineCount {
		return nil
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}

	lines := slices.Collect(strings.Lines(string(content)))
	chunks := [][]string{lines}
	if len(lines) > firstImportLineCount {
		chunks = [][]string{lines[:firstImportLineCount], lines[firstImportLineCount:]}
	}
	importedCount := 0
	for _, chunk := range chunks {
		summary, err := place.NewStore(db).Import(ctx, strings.NewReader(strings.Join(chunk, "")), nil)
		if err != nil {
			return err
		}
		importedCount += summary.ImportedCount
		fmt.Fprintf(os.Stderr, "Imported %d places of %d\n", importedCount, len(lines))
	}
	return nil
}
