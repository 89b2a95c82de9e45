import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { PIX_CURRENCY } from '../../domain/pix';
import { useProfile } from '../../hooks/useRecords';

/** The settings that a new practice still lacks. Renders nothing once all are set. */
export function SetupSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultPrice, registerNumber, currency, pixKey } = useProfile();
  const steps = [
    { section: 'consultations', icon: 'tag-outline', isMissing: defaultPrice === 0 },
    { section: 'profile', icon: 'card-account-details-outline', isMissing: !registerNumber },
    { section: 'pix', icon: 'qrcode', isMissing: currency === PIX_CURRENCY && !pixKey },
  ] as const;
  const missingSteps = steps.filter(step => step.isMissing);
  if (missingSteps.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('home.steps.title')} />
      <RowGroup>
        {missingSteps.map(({ section, icon }) => (
          <ListRow
            key={section}
            title={t(`home.steps.${section}.title`)}
            caption={t(`home.steps.${section}.caption`)}
            leading={<IconDisc icon={icon} />}
            hasChevron
            onPress={() => navigation.navigate('SettingsForm', { section })}
          />
        ))}
      </RowGroup>
    </>
  );
}
