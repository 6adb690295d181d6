import { TextInput } from 'react-native';

/** Changing its text confirms that text as the picked date or time. */
export function FakeDateTimeDialog({ mode, value, onConfirm }) {
  return (
    <TextInput
      testID={`${mode}-dialog`}
      value={value}
      onChangeText={onConfirm}
    />
  );
}
