import { Platform } from 'react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeDialog } from './IosDateTimeDialog';

export function createDateTimeDialog() {
  return Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog;
}
