import { useSelector } from 'react-redux';

import { selectTimeContext } from '../application/selectors';

export function useTimeContext() {
  return useSelector(selectTimeContext);
}
