import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAreAdsAllowed } from '../../application/premium/premiumSelectors';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

export function AdBanner() {
  const navigation = useNavigation();
  const { ads } = useServices();
  const areAdsAllowed = useSelector(selectAreAdsAllowed);

  if (!areAdsAllowed) {
    return null;
  }
  return (
    <View style={styles.slot}>
      {ads.showBanner({ onPress: () => navigation.navigate('Premium') })}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
