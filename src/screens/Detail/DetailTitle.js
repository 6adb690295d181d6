import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading } from '../../components/Heading';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';

/** The title, above a summary of the recurrence and the early alerts. */
export function DetailTitle({ reminder }) {
  const { t } = useTranslation();
  const { formatDuration, formatList, formatRecurrence } = useFormatters();
  const today = useToday();
  const durations = [...reminder.earlyOffsetsMin]
    .sort((a, b) => b - a)
    .map(formatDuration);
  const summaries = [formatRecurrence(reminder, today)];
  if (durations.length > 0) {
    summaries.push(
      t('detail.earlyAlerts', { durations: formatList(durations) }),
    );
  }

  return (
    <Heading
      variant="title"
      title={reminder.title}
      subtitle={summaries.join(' · ')}
      style={styles.titles}
    />
  );
}

const styles = StyleSheet.create({
  titles: { paddingBottom: spacing.xs },
});
