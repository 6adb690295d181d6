import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createManualPlace } from '../../domain/places/places';
import { getZoneCity } from '../../domain/time/zoneCatalog';
import { radii, spacing } from '../../theme/tokens';
import { ScenarioIllustration } from './ScenarioIllustration';

export function ScenarioCard({ scenario }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { id, hasPlace, prefill } = scenario;
  const title = t(`guide.${id}.reminder`);

  function createPlaceFields() {
    const city = getZoneCity(prefill.tz, i18n.language);
    const newPlace = createManualPlace({
      id: createUuid(),
      name: t(`guide.${id}.place`, { city }),
      address: city,
    });
    return { placeId: newPlace.id, newPlace };
  }

  function openEditor() {
    navigation.navigate('Editor', {
      prefill: { ...prefill, title, ...(hasPlace && createPlaceFields()) },
    });
  }

  return (
    <Card padded={false} style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <ScenarioIllustration scenario={scenario} title={title} />
        <Text variant="title" role="heading" style={styles.heading}>
          {t(`guide.${id}.heading`)}
        </Text>
        <Text variant="paragraph" color="onSurfaceVariant">
          {t(`guide.${id}.body`)}
        </Text>
      </ScrollView>
      <Button
        label={t('guide.tryIt')}
        style={styles.button}
        onPress={openEditor}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  heading: { marginTop: spacing.sm },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
