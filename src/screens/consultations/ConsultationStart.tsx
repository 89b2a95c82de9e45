import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { MicrophoneDeniedCard } from '../../components/consultations/MicrophoneDeniedCard';
import { RoundControl } from '../../components/consultations/RoundControl';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SummaryCard } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useRecordingManager } from '../../context/ConsultationContext';
import { useFeedback } from '../../context/FeedbackContext';
import { formatElapsedTime } from '../../domain/recording';
import { getFirstName } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';
import { useStoredDraft } from '../../hooks/useConsultationDraft';
import { useLanguage } from '../../hooks/useLanguage';
import { useMicrophonePermission } from '../../hooks/useMicrophonePermission';
import { useRecordingNotification } from '../../hooks/useRecording';
import { usePatientRecords } from '../../hooks/useRecords';
import { LANGUAGE_NAMES, type Language } from '../../i18n/languages';
import type { Patient } from '../../types/records';
import { VisitBrief } from './VisitBrief';

const LANGUAGE_OPTIONS = (Object.keys(LANGUAGE_NAMES) as Language[]).map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

interface Props {
  patient: Patient;
  appointmentId?: string;
  onType(): void;
}

function ExistingConsultationNotice({ patient, appointmentId }: Omit<Props, 'onType'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const existing = usePatientRecords('consultations', patient.id)?.find(
    consultation => consultation.appointmentId === appointmentId,
  );
  return existing ? (
    <Notice
      tone="info"
      icon="text-box-outline"
      title={t('consultations.start.existing')}
      onPress={() =>
        navigation.navigate('Consultation', { patientId: patient.id, consultationId: existing.id })
      }
    />
  ) : null;
}

/** A consultation that does not exist yet: the user records it or types it. */
export function ConsultationStart({ patient, appointmentId, onType }: Props) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const manager = useRecordingManager();
  const permission = useMicrophonePermission();
  const notification = useRecordingNotification();
  const [language, setLanguage] = useState(useLanguage().language);
  const typeAction = useStoredDraft({ patientId: patient.id }) ? 'continueDraft' : 'type';

  const start = useAction(async () => {
    const hasConsent = await askConfirmation({
      title: t('consultations.consent.title', { name: getFirstName(patient.name) }),
      message: t('consultations.consent.message'),
      confirmLabel: t('consultations.consent.confirm'),
    });
    if (hasConsent && (await permission.requestPermission())) {
      const target = { patientId: patient.id, appointmentId };
      await manager.startConsultation(target, language, notification);
    }
  });

  return (
    <Screen header={<ScreenHeader title={t('consultations.title')} subtitle={patient.name} />}>
      <ScrollContent>
        {!start.isRunning && (
          <ExistingConsultationNotice patient={patient} appointmentId={appointmentId} />
        )}
        {permission.isDenied ? (
          <MicrophoneDeniedCard />
        ) : (
          <SummaryCard style={styles.card}>
            <View style={styles.readout}>
              <Chip tone="success" label={t('consultations.start.status')} />
              <AppText variant="display" color="summaryText" aria-hidden>
                {formatElapsedTime(0)}
              </AppText>
              <AppText variant="caption" color="summarySecondaryText" align="center">
                {t('consultations.start.message')}
              </AppText>
            </View>
            <RoundControl
              icon="microphone"
              background="danger"
              label={t('consultations.start.record')}
              onPress={start.run}
            />
          </SummaryCard>
        )}
        {!permission.isDenied && (
          <View style={styles.language}>
            <AppText variant="label" color="secondaryText" aria-hidden>
              {t('consultations.start.language')}
            </AppText>
            <SegmentedControl
              kind="radio"
              label={t('consultations.start.language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={setLanguage}
            />
          </View>
        )}
        <RowGroup>
          <ListRow
            hasChevron
            leading={<IconDisc icon="keyboard-outline" />}
            title={t(`consultations.start.${typeAction}`)}
            caption={t(`consultations.start.${typeAction}Caption`)}
            onPress={onType}
          />
        </RowGroup>
        <VisitBrief patient={patient} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg, alignItems: 'center', gap: spacing.md },
  readout: { alignItems: 'center', gap: spacing.xs },
  language: { gap: 4 },
});
