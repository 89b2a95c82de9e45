import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../Button';
import { StatusCard } from './StatusCard';

export function MicrophoneDeniedCard() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const openSettings = useAction(() => sharing.openSystemSettings());
  return (
    <StatusCard
      icon="microphone-off"
      tone="warning"
      title={t('consultations.permission.title')}
      message={t('consultations.permission.message')}
    >
      <Button
        variant="bright"
        icon="cog-outline"
        label={t('consultations.permission.openSettings')}
        onPress={openSettings.run}
      />
    </StatusCard>
  );
}
