import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

function closeEditor(navigation) {
  const editorRoutes = navigation
    .getState()
    .routes.filter(route => route.name === 'Editor');
  // A tapped notification can lead to a second Editor above an unsaved one.
  if (editorRoutes.length > 1) {
    navigation.goBack();
  } else {
    navigation.popTo('Tabs', { screen: 'Schedule' });
  }
}

/**
 * While `hasUnsavedChanges`, holds any navigation out of the Editor until
 * `confirmExit`. `finishEditing` returns to Schedule without asking.
 */
export function useExitGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isFinished) {
      closeEditor(navigation);
    }
  }, [isFinished, navigation]);

  return {
    isConfirmingExit: blockedAction !== null,
    confirmExit() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    cancelExit: () => setBlockedAction(null),
    finishEditing: () => setIsFinished(true),
  };
}
