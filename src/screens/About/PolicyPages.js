import { useTranslation } from 'react-i18next';

import { NoteCard } from '../../components/NoteCard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OFFLINE_VALIDITY_DAYS } from '../../domain/premium/entitlement';
import { useServices } from '../../hooks/useServices';

// The App Store rejects an app whose texts name another platform.
const VENDOR_NAMES = {
  ios: { store: 'App Store', mapProvider: 'Apple' },
  android: { store: 'Google Play', mapProvider: 'Google' },
};

const PRIVACY_SECTIONS = [
  { id: 'tracking', icon: 'eye-off-outline' },
  { id: 'device', icon: 'cellphone' },
  { id: 'sync', icon: 'cloud-sync-outline' },
  { id: 'cloudBackups', icon: 'backup-restore' },
  { id: 'places', icon: 'map-marker-outline' },
  { id: 'feedback', icon: 'message-text-outline' },
];

const TERMS_SECTIONS = [
  { id: 'scope', icon: 'crown-outline' },
  { id: 'payment', icon: 'credit-card-outline' },
  { id: 'renewal', icon: 'autorenew' },
  { id: 'cancellation', icon: 'close-circle-outline' },
  { id: 'devices', icon: 'devices' },
];

function PolicyPage({ policyId, sections }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const values = {
    ...VENDOR_NAMES[device.getPlatform()],
    days: OFFLINE_VALIDITY_DAYS,
  };

  return (
    <Screen header={<StackHeader title={t(`about.${policyId}.title`)} />}>
      {sections.map(({ id, icon }) => (
        <NoteCard
          key={id}
          icon={icon}
          title={t(`about.${policyId}.${id}.title`)}
          text={t(`about.${policyId}.${id}.text`, values)}
        />
      ))}
    </Screen>
  );
}

export function PrivacyPage() {
  return <PolicyPage policyId="privacy" sections={PRIVACY_SECTIONS} />;
}

export function TermsPage() {
  return <PolicyPage policyId="terms" sections={TERMS_SECTIONS} />;
}
