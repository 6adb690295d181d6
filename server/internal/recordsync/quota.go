package recordsync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zonebell/server/api"
)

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

// applyQuota accepts every update and deletion, and as many additions as freeCount and the deletions
// leave room for.
func (s *Store) applyQuota(records []Record, storedVersions map[Key]Record, freeCount int) ([]Record, []api.RejectedRecord) {
	for _, record := range records {
		if getLiveCountChange(record, storedVersions) < 0 {
			freeCount++
		}
	}

	var accepted []Record
	var rejections []api.RejectedRecord
	for _, record := range records {
		isAddition := getLiveCountChange(record, storedVersions) > 0
		if isAddition && freeCount <= 0 {
			rejections = append(rejections, api.RejectedRecord{
				ID:      record.ID.String(),
				Code:    api.RejectedRecordCodeQuotaExceeded,
				Message: fmt.Sprintf("an account may contain at most %d live records", s.quota),
			})
			continue
		}
		if isAddition {
			freeCount--
		}
		accepted = append(accepted, record)
	}
	return accepted, rejections
}

// getLiveCountChange returns the effect of pushing record on the number of live records: -1, 0 or 1.
func getLiveCountChange(record Record, storedVersions map[Key]Record) int {
	stored, exists := storedVersions[record.Key]
	wasLive := exists && !stored.Deleted
	switch {
	case exists && !record.UpdatedAt.After(stored.UpdatedAt):
		return 0
	case wasLive && record.Deleted:
		return -1
	case !wasLive && !record.Deleted:
		return 1
	}
	return 0
}
