import { Icon } from './Icon';

export function SelectionMark({ selected }) {
  return (
    <Icon
      name={selected ? 'check-circle' : 'circle-outline'}
      size={22}
      color={selected ? 'primary' : 'outline'}
    />
  );
}
