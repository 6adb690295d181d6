import { ListRow } from './ListRow';

export function DeleteRow(rowProps) {
  return (
    <ListRow
      icon="trash-can-outline"
      iconColor="error"
      titleColor="error"
      chevron={false}
      {...rowProps}
    />
  );
}
