import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Hero } from './Hero';

/** Centers a Hero and its next step in the free space. `children` follow the action. */
export function EmptyState({ actionLabel, onAction, children, ...heroProps }) {
  return (
    <View style={styles.container}>
      <Hero {...heroProps} />
      {actionLabel ? <Button label={actionLabel} onPress={onAction} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: '100%',
    maxWidth: 288,
  },
});
