import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectOpenedTarget,
  targetShown,
} from '../application/notifications/openedTargetSlice';
import { useOverlays } from '../components/Overlay';
import { useTheme } from '../theme/useTheme';
import { RootNavigator } from './RootNavigator';

/**
 * Gives each reminder a Detail screen of its own. With `getId`, the router would
 * reorder mounted screens, which the native stack does not support.
 */
function showDetail(navigationRef, target) {
  const { name, params } = navigationRef.getCurrentRoute();
  if (name === 'Detail' && params.reminderId === target.reminderId) {
    navigationRef.navigate('Detail', target);
  } else {
    navigationRef.dispatch(StackActions.push('Detail', target));
  }
}

/** Hosts the navigators, and opens Detail for a tapped notification. */
export function AppNavigation() {
  const { navigationTheme } = useTheme();
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  const openedTarget = useSelector(selectOpenedTarget);
  const overlays = useOverlays();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && openedTarget) {
      overlays.forEach(overlay => overlay.close());
      showDetail(navigationRef, openedTarget);
      dispatch(targetShown());
    }
  }, [dispatch, isReady, navigationRef, openedTarget, overlays]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
