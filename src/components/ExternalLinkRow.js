import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { showToast } from './Toast';

/** A ListRow that opens `url` outside the app. */
export function ExternalLinkRow({ url, ...rowProps }) {
  const { t } = useTranslation();
  const { links } = useServices();

  async function openLink() {
    try {
      await links.openUrl(url);
    } catch {
      showToast({ message: t('settings.linkFailed', { url }), tone: 'error' });
    }
  }

  return (
    <ListRow
      role="link"
      chevron={false}
      trailing={<Icon name="open-in-new" size={16} />}
      onPress={openLink}
      {...rowProps}
    />
  );
}
