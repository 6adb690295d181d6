import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

export function createSharing() {
  return {
    async copyText(text) {
      Clipboard.setString(text);
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
