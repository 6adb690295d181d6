import { useSelector } from 'react-redux';

import { selectFormatters } from '../application/selectors';

export function useFormatters() {
  return useSelector(selectFormatters);
}
