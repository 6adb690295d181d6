import { NativeModules, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useTheme } from '../theme/useTheme';

const SPAN_DEGREES = 0.02;

/** A static map that fills its parent, so the screen around it still scrolls. */
function PlaceMap({ lat, lon, name }) {
  const { isDark } = useTheme();
  const coordinate = { latitude: lat, longitude: lon };

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={name}
      style={styles.container}
    >
      <MapView
        liteMode
        toolbarEnabled={false}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        region={{
          ...coordinate,
          latitudeDelta: SPAN_DEGREES,
          longitudeDelta: SPAN_DEGREES,
        }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

/** Returns null on Android without a Google Maps key, where a map crashes. */
export function createPlaceMap() {
  const canMountMap =
    Platform.OS === 'ios' ||
    NativeModules.ZonebellBuildSettings.getConstants().hasMapsKey;
  return canMountMap ? PlaceMap : null;
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
