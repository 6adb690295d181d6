import { Linking } from 'react-native';

export function createLinks() {
  return {
    // iOS rejects for a scheme that Info.plist does not declare.
    canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
    openUrl: url => Linking.openURL(url),
  };
}
