import { useDispatch, useSelector } from 'react-redux';

import { selectSettings } from '../../application/settingsSlice';
import { updateSettings } from '../../application/settingsThunks';

/** Returns the value of the setting `name` and a function that stores a new one. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => selectSettings(state)[name]);

  return [value, newValue => dispatch(updateSettings({ [name]: newValue }))];
}
