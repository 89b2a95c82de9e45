import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useAdapters } from '../../context/AdaptersContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { useAction } from '../../hooks/useAction';
import type { Patient } from '../../types/records';

/** Contact details, birth date and clinical notes. */
export function PatientDetails({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { sharing } = useAdapters();
  const { showToast } = useFeedback();
  const { phone, email, notes } = patient;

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
      </RowGroup>
      {notes ? (
        <>
          <SectionTitle title={t('patients.fields.notes')} />
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </>
      ) : null}
    </>
  );
}
