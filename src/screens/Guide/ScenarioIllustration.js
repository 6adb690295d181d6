import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { HeroIcon } from '../../components/HeroIcon';
import { HourBands } from '../../components/HourBands';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TimePair } from '../../components/TimePair';
import { useTimeContext } from '../../hooks/useTimeContext';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';

/** In a lower window, the icon would push the text out of view. */
const MIN_FULL_WINDOW_HEIGHT = 720;

const SCENARIO_ICONS = {
  clientCall: 'phone-in-talk-outline',
  officeMeeting: 'office-building-marker-outline',
  routine: 'pill',
  invoice: 'file-clock-outline',
  flight: 'airplane-takeoff',
  birthday: 'cake-variant-outline',
};

/** The scenario's reminder as the app would show it on this device. */
export function ScenarioIllustration({ scenario, title }) {
  const styles = useStyles();
  const { deviceZone } = useTimeContext();
  const isFullSize = useWindowDimensions().height >= MIN_FULL_WINDOW_HEIGHT;
  const { tz, floating, recurrence } = scenario.prefill;
  const timeProps = { dueMs: scenario.dueMs, tz, deviceZone, floating };

  return (
    <View style={[styles.panel, !isFullSize && styles.compactPanel]}>
      {isFullSize ? (
        <View style={styles.icon}>
          <HeroIcon icon={SCENARIO_ICONS[scenario.id]} />
        </View>
      ) : null}
      <Card>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
          {recurrence ? <Icon name="repeat" size={18} /> : null}
          {scenario.hasPlace ? (
            <Icon name="map-marker-outline" size={18} />
          ) : null}
        </View>
        <TimePair {...timeProps} />
      </Card>
      <HourBands {...timeProps} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  // Extends to the card's edges, so that each time fits on one line.
  compactPanel: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    padding: spacing.sm,
    borderRadius: 0,
  },
  icon: { marginVertical: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
