import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Returns `openScreen(routeName)`, which closes the form's keyboard first. */
export function useOpenScreen() {
  const navigation = useNavigation();

  return function openScreen(routeName) {
    Keyboard.dismiss();
    navigation.navigate(routeName);
  };
}
