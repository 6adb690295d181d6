import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectOpenedTarget,
  targetShown,
} from '../application/notifications/openedTargetSlice';
import { useTheme } from '../theme/useTheme';
import { RootNavigator } from './RootNavigator';

/** Hosts the navigators, and opens Detail for a tapped notification. */
export function AppNavigation() {
  const { navigationTheme } = useTheme();
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  const openedTarget = useSelector(selectOpenedTarget);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && openedTarget) {
      navigationRef.navigate('Detail', openedTarget);
      dispatch(targetShown());
    }
  }, [dispatch, isReady, navigationRef, openedTarget]);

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
