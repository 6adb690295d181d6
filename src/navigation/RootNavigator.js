import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '../screens/About/AboutScreen';
import { AlertCheckScreen } from '../screens/AlertCheck/AlertCheckScreen';
import { CloudBackupsScreen } from '../screens/CloudBackups/CloudBackupsScreen';
import { DetailScreen } from '../screens/Detail/DetailScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { FeedbackScreen } from '../screens/Feedback/FeedbackScreen';
import { GuideScreen } from '../screens/Guide/GuideScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { PremiumScreen } from '../screens/Premium/PremiumScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { SyncScreen } from '../screens/Sync/SyncScreen';
import { TabNavigator } from './TabNavigator';

// A native iOS modal would cover the app's dialogs, sheets and toasts.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Detail" component={DetailScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="AlertCheck" component={AlertCheckScreen} />
      <Stack.Screen name="CloudBackups" component={CloudBackupsScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
