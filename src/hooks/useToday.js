import { useSelector } from 'react-redux';

import { selectToday } from '../application/selectors';

export function useToday() {
  return useSelector(selectToday);
}
