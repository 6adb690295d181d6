import { View } from 'react-native';

export function FakePlaceMap(props) {
  return <View testID="place-map" {...props} />;
}
