import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';

/** A row that opens `children` in a dialog. Their changes apply at once. */
export function DialogRow({ icon, title, value, message, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Dialog
          title={title}
          message={message}
          actions={<Button label={t('common.done')} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          {children}
        </Dialog>
      ) : null}
    </>
  );
}
