import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { HeroIcon } from './HeroIcon';
import { Text } from './Text';

/** A large icon above a centered title and message. */
export function Hero({ icon, tone, title, message }) {
  return (
    <View style={styles.hero}>
      <HeroIcon icon={icon} tone={tone} />
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 310,
    gap: spacing.sm,
    paddingVertical: 20,
  },
  title: { marginTop: 10 },
});
