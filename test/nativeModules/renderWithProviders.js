/** Renders `element` in the Midnight theme, with the modules of the current process. */
export async function renderWithProviders(element, { language = 'en' } = {}) {
  const { render } = require('@testing-library/react-native/pure');
  const { I18nextProvider } = require('react-i18next');
  const { i18n } = require('../../src/i18n/i18n');
  const { ThemeProvider } = require('../../src/theme/ThemeProvider');

  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ThemeProvider themeId="midnight">{children}</ThemeProvider>
      </I18nextProvider>
    );
  }

  await i18n.changeLanguage(language);
  return render(element, { wrapper: Providers });
}
