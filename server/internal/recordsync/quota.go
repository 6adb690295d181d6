package recordsync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zonebell/server/api"
)

// totalQuotaFactor is the ratio of the quota with tombstones to the quota of live records.
// Tombstones are never purged, and those of unknown ids must be stored after a database restore, so
// only this limit bounds the size of an account.
const totalQuotaFactor = 10

// recordCounts is a number of records without and with tombstones.
type recordCounts struct {
	live, total int
}

// selectVersions returns the stored versions of records, without their payloads.
func selectVersions(tx *gorm.DB, accountID uuid.UUID, records []Record) (map[Key]Record, error) {
	ids := make([]uuid.UUID, len(records))
	for index, record := range records {
		ids[index] = record.ID
	}
	var versions []Record
	err := tx.Select("kind", "id", "updated_at", "deleted").Where("account_id = ? AND id IN ?", accountID, ids).Find(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("select stored versions: %w", err)
	}
	versionsByKey := make(map[Key]Record, len(versions))
	for _, version := range versions {
		versionsByKey[version.Key] = version
	}
	return versionsByKey, nil
}

// applyQuota accepts every update and deletion of a stored record, and the additions that fit in
// free after those deletions.
func (s *Store) applyQuota(records []Record, storedVersions map[Key]Record, free recordCounts) ([]Record, []api.RejectedRecord) {
	for _, record := range records {
		if getCountChange(record, storedVersions).live < 0 {
			free.live++
		}
	}

	var accepted []Record
	var rejections []api.RejectedRecord
	for _, record := range records {
		switch change := getCountChange(record, storedVersions); {
		case change.live > 0 && free.live <= 0:
			rejections = append(rejections, rejectExcessRecord(record, s.quota.live, "live records"))
		case change.total > 0 && free.total <= 0:
			rejections = append(rejections, rejectExcessRecord(record, s.quota.total, "records including tombstones"))
		default:
			free.live -= max(change.live, 0)
			free.total -= change.total
			accepted = append(accepted, record)
		}
	}
	return accepted, rejections
}

// getCountChange returns the effect of pushing record on the counts of its account.
func getCountChange(record Record, storedVersions map[Key]Record) recordCounts {
	stored, exists := storedVersions[record.Key]
	switch {
	case !exists && record.Deleted:
		return recordCounts{total: 1}
	case !exists:
		return recordCounts{live: 1, total: 1}
	case record.Deleted == stored.Deleted || !record.UpdatedAt.After(stored.UpdatedAt):
		return recordCounts{}
	case record.Deleted:
		return recordCounts{live: -1}
	default:
		return recordCounts{live: 1}
	}
}

func rejectExcessRecord(record Record, limit int, unit string) api.RejectedRecord {
	return api.RejectedRecord{
		ID:      record.ID.String(),
		Code:    api.RejectedRecordCodeQuotaExceeded,
		Message: fmt.Sprintf("an account may contain at most %d %s", limit, unit),
	}
}
