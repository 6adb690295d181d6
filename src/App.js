import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { selectSettings } from './application/settingsSlice';
import { ToastHost } from './components/Toast';
import { ServicesContext, useServices } from './hooks/useServices';
import { i18n } from './i18n/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { StorageGate } from './navigation/StorageGate';
import { ThemeProvider } from './theme/ThemeProvider';
import { THEMES } from './theme/themes';

function ThemedApp() {
  const { device } = useServices();
  const themeId = useSelector(state => selectSettings(state).themeId);

  // Native dialogs and the keyboard follow the color scheme.
  useEffect(() => {
    device.setColorScheme(THEMES[themeId].isDark ? 'dark' : 'light');
  }, [device, themeId]);

  return (
    <ThemeProvider themeId={themeId}>
      <StorageGate>
        <AppNavigation />
      </StorageGate>
      <ToastHost />
    </ThemeProvider>
  );
}

/** `store` is the result of `startApplication(services)`. */
export function App({ store, services }) {
  return (
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <ThemedApp />
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </StoreProvider>
  );
}
