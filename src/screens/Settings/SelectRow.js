import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';

/**
 * A row that opens a sheet of `options`, each `{ id, name, language }`.
 * `language` is that of `name`, when it is not the app's.
 */
export function SelectRow({
  icon,
  title,
  hint,
  options,
  selectedId,
  onSelect,
}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(id) {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(({ id }) => id === selectedId)?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <BottomSheet
          title={title}
          subtitle={hint}
          onClose={() => setIsOpen(false)}
        >
          <RowGroup role="radiogroup">
            {options.map(({ id, name, language }) => (
              <RadioRow
                key={id}
                title={name}
                selected={id === selectedId}
                accessibilityLanguage={language}
                onPress={() => selectOption(id)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      ) : null}
    </>
  );
}
