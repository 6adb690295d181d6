package place

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const importBatchSize = 1000

// ErrNoPlaces means that a file has no row to import, as when it is not a GeoNames dump.
var ErrNoPlaces = errors.New("no places found, expected an unzipped GeoNames dump")

// ImportSummary counts the rows that an import has read.
type ImportSummary struct {
	ImportedCount int
	// IgnoredCount is the number of valid rows whose feature type is not searchable.
	IgnoredCount int
	// SkippedCount is the number of invalid rows.
	SkippedCount int
	// FirstSkipReason has the line number and the defect of the first invalid row.
	FirstSkipReason string
}

// Import reads a GeoNames dump in constant memory and inserts or updates its places by id. It is
// one transaction, so a failed or canceled import changes nothing. onProgress, unless nil, is
// called after each batch of rows.
func (s *Store) Import(ctx context.Context, dump io.Reader, onProgress func(ImportSummary)) (ImportSummary, error) {
	var summary ImportSummary
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// This lock mode serializes imports, which could otherwise deadlock, and allows reads.
		if err := tx.Exec("LOCK TABLE features IN SHARE ROW EXCLUSIVE MODE").Error; err != nil {
			return fmt.Errorf("lock features: %w", err)
		}
		if summary, err = storeDump(tx, dump, onProgress); err != nil {
			return err
		}
		if err := tx.Exec("CALL rebuild_places()").Error; err != nil {
			return fmt.Errorf("rebuild places: %w", err)
		}
		return nil
	})
	if err != nil {
		return ImportSummary{}, fmt.Errorf("import places: %w", err)
	}
	return summary, nil
}

// storeDump decodes each batch of dump while PostgreSQL stores the preceding one.
func storeDump(tx *gorm.DB, dump io.Reader, onProgress func(ImportSummary)) (ImportSummary, error) {
	var upserts errgroup.Group
	summary, err := readBatches(dump, func(batch []feature, progress ImportSummary) error {
		if err := upserts.Wait(); err != nil {
			return err
		}
		upserts.Go(func() error { return upsertFeatures(tx, batch) })
		if onProgress != nil {
			onProgress(progress)
		}
		return nil
	})
	return summary, cmp.Or(upserts.Wait(), err)
}

// readBatches calls handleBatch with up to importBatchSize features of dump at a time.
func readBatches(dump io.Reader, handleBatch func([]feature, ImportSummary) error) (ImportSummary, error) {
	var summary ImportSummary
	// One upsert cannot affect a row twice.
	featuresByID := map[int64]feature{}
	for row, err := range decodeGeoNames(dump) {
		switch kind, isSearchable := classifyRow(row); {
		case errors.Is(err, errInvalidRow):
			summary.SkippedCount++
			summary.FirstSkipReason = cmp.Or(summary.FirstSkipReason, err.Error())
		case err != nil:
			return summary, err
		case !isSearchable:
			summary.IgnoredCount++
		default:
			if len(featuresByID) == importBatchSize {
				if err := handleBatch(slices.Collect(maps.Values(featuresByID)), summary); err != nil {
					return summary, err
				}
				clear(featuresByID)
			}
			featuresByID[row.id] = newFeature(row, kind)
			summary.ImportedCount++
		}
	}
	switch {
	case summary.ImportedCount > 0:
		return summary, handleBatch(slices.Collect(maps.Values(featuresByID)), summary)
	case summary.SkippedCount > 0:
		return summary, fmt.Errorf("%w: %s", ErrNoPlaces, summary.FirstSkipReason)
	default:
		return summary, ErrNoPlaces
	}
}

func upsertFeatures(tx *gorm.DB, features []feature) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(features).Error; err != nil {
		return fmt.Errorf("store features: %w", err)
	}
	return nil
}
