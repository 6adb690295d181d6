import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconCaption } from '../../components/IconCaption';
import { Text } from '../../components/Text';
import { formatSyncKey } from '../../domain/sync/syncKey';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

export function SyncKeyCard({ syncKey }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyKey() {
    await sharing.copyText(formatSyncKey(syncKey));
    setIsCopied(true);
  }

  return (
    <>
      <Card style={styles.card}>
        <Text
          variant="time"
          align="center"
          // The spaces make a screen reader spell the key.
          aria-label={[...syncKey].join(' ')}
          style={styles.key}
        >
          {formatSyncKey(syncKey, '\n')}
        </Text>
      </Card>
      <IconCaption icon="lock-outline" style={styles.warning}>
        {t('sync.key.warning')}
      </IconCaption>
      <ButtonRow>
        <Button
          variant="tonal"
          icon={isCopied ? 'check' : 'content-copy'}
          label={isCopied ? t('sync.key.copied') : t('sync.key.copy')}
          onPress={copyKey}
        />
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t('sync.key.share')}
          onPress={() => sharing.shareText(formatSyncKey(syncKey))}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  key: { lineHeight: 34, letterSpacing: 1 },
  warning: { marginBottom: spacing.sm },
});
