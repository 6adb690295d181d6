import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { useDeviceZoneNames } from './useDeviceZoneNames';

export function DeviceZonePill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoneNames = useDeviceZoneNames();

  return (
    <View
      accessible
      aria-label={t('schedule.deviceZone', zoneNames)}
      style={styles.pill}
    >
      <Icon name="map-marker" size={15} color="primary" />
      <Text
        variant="captionStrong"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {`${zoneNames.city} · ${zoneNames.abbreviation}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  label: { flexShrink: 1 },
}));
