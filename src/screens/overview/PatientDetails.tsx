import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useMeasureFormatter } from '../../components/assessments/measureFormatter';
import { Card, RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useAdapters } from '../../context/AdaptersContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { joinCaption } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';
import type { Patient } from '../../types/records';

function TextSection({ title, text }: { title: string; text: string }) {
  return text ? (
    <>
      <SectionTitle title={title} />
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
    </>
  ) : null;
}

/** The fields of the patient form, apart from the name and the allergies. */
export function PatientDetails({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatValue } = useMeasureFormatter();
  const { sharing } = useAdapters();
  const { showToast } = useFeedback();
  const { phone, email } = patient;

  // A tablet has no dialler, and a phone may have no mail app.
  const { run: openContact } = useAction((url: string, contact: string) =>
    sharing.openUrl(url).catch(() => {
      sharing.copyText(contact);
      showToast(t('overview.contactCopied'), { tone: 'info' });
    }),
  );

  return (
    <>
      <SectionTitle title={t('overview.details')} />
      <RowGroup>
        {phone ? (
          <ListRow
            title={phone}
            caption={t('patients.fields.phone')}
            leading={<IconDisc icon="phone-outline" />}
            hasChevron
            onPress={() => openContact(`tel:${phone.replace(/[^\d+]/g, '')}`, phone)}
          />
        ) : null}
        {email ? (
          <ListRow
            title={email}
            caption={t('patients.fields.email')}
            leading={<IconDisc icon="email-outline" />}
            hasChevron
            onPress={() =>
              openContact(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email)
            }
          />
        ) : null}
        <ListRow
          title={formatDate(patient.birthDate, 'long')}
          caption={t('patients.fields.birthDate')}
          leading={<IconDisc icon="cake-variant-outline" />}
        />
        <ListRow
          title={joinCaption(
            t(`patients.sex.${patient.sex}`),
            formatValue('heightCm', patient.heightCm),
          )}
          caption={t('overview.sexAndHeight')}
          leading={<IconDisc icon="human-male-height" />}
        />
      </RowGroup>
      <TextSection title={t('patients.fields.goal')} text={patient.goal} />
      <TextSection title={t('patients.fields.notes')} text={patient.notes} />
    </>
  );
}
