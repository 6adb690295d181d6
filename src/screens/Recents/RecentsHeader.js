import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/tokens';

export function RecentsHeader({ entryCount, selection }) {
  const { t } = useTranslation();
  const selectedCount = selection.selectedEntries.length;

  if (!selection.isSelecting) {
    return (
      <TabHeader title={t('navigation.recents')}>
        {entryCount > 0 ? (
          <View style={styles.lastControl}>
            <TextButton
              label={t('recents.select')}
              onPress={selection.selectNone}
            />
          </View>
        ) : null}
      </TabHeader>
    );
  }

  const isAllSelected = entryCount > 0 && selectedCount === entryCount;
  return (
    <TabHeader title={t('recents.selected', { count: selectedCount })}>
      <TextButton
        label={t(isAllSelected ? 'recents.selectNone' : 'recents.selectAll')}
        disabled={entryCount === 0}
        onPress={isAllSelected ? selection.selectNone : selection.selectAll}
      />
      <IconButton
        icon="close"
        label={t('recents.endSelection')}
        color="onSurfaceVariant"
        style={styles.lastControl}
        onPress={selection.endSelection}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  lastControl: { marginRight: -spacing.sm },
});
