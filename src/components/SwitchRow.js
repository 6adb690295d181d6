import { ListRow } from './ListRow';
import { Switch } from './Switch';

export function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      chevron={false}
      trailing={<Switch value={value} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}
