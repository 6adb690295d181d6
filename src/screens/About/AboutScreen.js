import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CreditsPage } from './CreditsPage';
import { LicenseListPage } from './LicenseListPage';
import { LicenseTextPage } from './LicenseTextPage';
import { OverviewPage } from './OverviewPage';
import { PrivacyPage, TermsPage } from './PolicyPages';

const Stack = createNativeStackNavigator();

/** `navigate('About', { screen })` opens one page directly. */
export function AboutScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Overview" component={OverviewPage} />
      <Stack.Screen name="Privacy" component={PrivacyPage} />
      <Stack.Screen name="Terms" component={TermsPage} />
      <Stack.Screen name="LicenseList" component={LicenseListPage} />
      <Stack.Screen name="LicenseText" component={LicenseTextPage} />
      <Stack.Screen name="Credits" component={CreditsPage} />
    </Stack.Navigator>
  );
}
