import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupListScreen } from './BackupListScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

const Stack = createNativeStackNavigator();

export function CloudBackupsScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="BackupList" component={BackupListScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    </Stack.Navigator>
  );
}
