import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

/** The consent to send `diagnostics`, which it shows exactly as they are sent. */
export function DiagnosticsField({ control, diagnostics }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'includesDiagnostics' });

  return (
    <RowGroup>
      <RadioRow
        role="checkbox"
        selected={field.value}
        title={t('feedback.diagnostics')}
        subtitle={t('feedback.diagnosticsHint')}
        onPress={() => field.onChange(!field.value)}
      />
      {field.value ? (
        <Text variant="caption" color="onSurfaceVariant" style={styles.preview}>
          {diagnostics}
        </Text>
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
