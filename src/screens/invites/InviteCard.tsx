import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { getInviteState } from '../../domain/invites';
import { toWallClock } from '../../helpers/calendar';
import { getFirstName } from '../../helpers/text';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useInviteActions } from '../../hooks/useInviteActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMessaging } from '../../hooks/useMessaging';
import type { Instant, Patient } from '../../types/records';

const STATUS_CHIPS = {
  none: { tone: 'neutral' },
  open: { tone: 'warning' },
  expired: { tone: 'danger' },
  linked: { tone: 'success', icon: 'check' },
} as const;

interface OpenInviteProps {
  patient: Patient;
  code: string;
  expiresAt: Instant;
}

function OpenInvite({ patient, code, expiresAt }: OpenInviteProps) {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const { sendMessage } = useMessaging();
  // A message is read later, so the expiry is a date and never "tomorrow".
  const { date, time } = toWallClock(expiresAt, timeZone);
  const expiry = `${formatDate(date, 'weekday')}, ${time}`;
  const message = t('invites.message', { name: getFirstName(patient.name), code, expiry });
  return (
    <>
      <View>
        <AppText variant="figure" color="primary" selectable style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('invites.validUntil', { expiry })}
        </AppText>
      </View>
      <Button
        icon="share-variant-outline"
        label={t('invites.share')}
        onPress={() => sendMessage(patient.phone, message)}
      />
    </>
  );
}

export function InviteCard({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const invite = getInviteState(patient, useCurrentMinute());
  const { generation, unlinking } = useInviteActions(patient);
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {t('invites.title')}
        </AppText>
        <Chip label={t(`invites.status.${invite.status}`)} {...STATUS_CHIPS[invite.status]} />
      </View>
      {invite.status === 'open' ? (
        <OpenInvite patient={patient} code={invite.code} expiresAt={invite.expiresAt} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t(`invites.description.${invite.status}`, { name: getFirstName(patient.name) })}
        </AppText>
      )}
      {invite.status === 'linked' ? (
        <Button
          variant="text"
          icon="link-variant-off"
          label={t('invites.unlink.action')}
          isBusy={unlinking.isRunning}
          isDisabled={!isOnline}
          onPress={unlinking.run}
        />
      ) : (
        <Button
          variant={invite.status === 'open' ? 'text' : 'outline'}
          icon={invite.status === 'none' ? 'account-plus-outline' : 'refresh'}
          label={t('invites.generate')}
          isBusy={generation.isRunning}
          isDisabled={!isOnline}
          onPress={() => generation.run(invite.status === 'open')}
        />
      )}
      {!isOnline && (
        <AppText variant="small" color="secondaryText" align="center">
          {t('invites.needsConnection')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  code: { letterSpacing: 4 },
});
