package place

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const importBatchSize = 1000

// ErrNoPlaces means that a file has no row to import, as when it is not a GeoNames dump.
var ErrNoPlaces = errors.New("no places found, expected an unzipped GeoNames dump")

// refreshStatements update the materialized views without blocking searches.
var refreshStatements = []string{
	"ANALYZE features",
	"REFRESH MATERIALIZED VIEW CONCURRENTLY places",
	"REFRESH MATERIALIZED VIEW CONCURRENTLY major_place_words",
	// Until autovacuum runs, every search would scan the pending list of an index linearly.
	"SELECT gin_clean_pending_list('places_lexemes_index')",
	"SELECT gin_clean_pending_list('places_major_lexemes_index')",
	"SELECT gin_clean_pending_list('places_trigram_index')",
	"ANALYZE places, major_place_words",
}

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
	run := importRun{onProgress: onProgress, batch: map[int64]feature{}}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// This lock mode serializes imports, which could otherwise deadlock, and allows reads.
		if err := tx.Exec("LOCK TABLE features IN SHARE ROW EXCLUSIVE MODE").Error; err != nil {
			return fmt.Errorf("lock features: %w", err)
		}
		if err := run.storeDump(tx, dump); err != nil {
			return err
		}
		return refreshPlaces(tx)
	})
	if err != nil {
		return ImportSummary{}, fmt.Errorf("import places: %w", err)
	}
	return run.summary, nil
}

type importRun struct {
	onProgress func(ImportSummary)
	summary    ImportSummary
	// batch is keyed by GeoNames id, because one upsert cannot affect a row twice.
	batch map[int64]feature
}

func (r *importRun) storeDump(tx *gorm.DB, dump io.Reader) error {
	for row, err := range decodeGeoNames(dump) {
		switch {
		case errors.Is(err, errInvalidRow):
			r.skipRow(err)
		case err != nil:
			return err
		default:
			r.addRow(row)
		}
		if len(r.batch) == importBatchSize {
			if err := r.flushBatch(tx); err != nil {
				return err
			}
		}
	}
	switch {
	case r.summary.ImportedCount > 0:
		return r.flushBatch(tx)
	case r.summary.SkippedCount > 0:
		return fmt.Errorf("%w: %s", ErrNoPlaces, r.summary.FirstSkipReason)
	default:
		return ErrNoPlaces
	}
}

func (r *importRun) skipRow(reason error) {
	if r.summary.SkippedCount == 0 {
		r.summary.FirstSkipReason = reason.Error()
	}
	r.summary.SkippedCount++
}

func (r *importRun) addRow(row geoNamesRow) {
	kind, isSearchable := classifyRow(row)
	if !isSearchable {
		r.summary.IgnoredCount++
		return
	}
	r.batch[row.id] = newFeature(row, kind)
	r.summary.ImportedCount++
}

func (r *importRun) flushBatch(tx *gorm.DB) error {
	if len(r.batch) == 0 {
		return nil
	}
	features := slices.Collect(maps.Values(r.batch))
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(features).Error; err != nil {
		return fmt.Errorf("store features: %w", err)
	}
	clear(r.batch)
	if r.onProgress != nil {
		r.onProgress(r.summary)
	}
	return nil
}

func refreshPlaces(tx *gorm.DB) error {
	for _, statement := range refreshStatements {
		if err := tx.Exec(statement).Error; err != nil {
			return fmt.Errorf("execute %q: %w", statement, err)
		}
	}
	return nil
}
