import { useTranslation } from 'react-i18next';
import type { AppointmentStatus } from '../../domain/appointments';
import { Chip } from '../Chip';
import { STATUS_APPEARANCES } from './appointmentAppearance';

export function AppointmentStatusChip({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`schedule.status.${status}`)}
      tone={STATUS_APPEARANCES[status].tone}
      icon={status === 'attended' ? 'check' : undefined}
    />
  );
}
