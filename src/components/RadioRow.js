import { SelectionMark } from './SelectionMark';
import { ListRow } from './ListRow';

/** A row with a selection mark. Pass `role="checkbox"` in a multiple selection. */
export function RadioRow({ selected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      leading={<SelectionMark selected={selected} />}
      chevron={false}
      {...rowProps}
    />
  );
}
