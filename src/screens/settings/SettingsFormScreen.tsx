import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FormScreen } from '../../components/form/FormScreen';
import { FormNumber, FormText } from '../../components/form/FormText';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import type { ScreenProps } from '../../types/navigation';
import { RegionFields } from './RegionFields';
import { useSettingsForm } from './useSettingsForm';

function ProfileFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        name="name"
        label={t('settings.fields.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormText
        name="registerNumber"
        label={t('settings.fields.registerNumber')}
        hint={t('settings.registerNumberHint')}
        autoCapitalize="characters"
        isLast
      />
    </>
  );
}

function ConsultationFields() {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatter();
  return (
    <>
      <AppText color="secondaryText">{t('settings.consultationsIntroduction')}</AppText>
      <Columns>
        <FormNumber
          name="defaultPrice"
          label={t('settings.fields.defaultPrice')}
          unit={currencySymbol}
        />
        <FormNumber
          name="defaultDurationMin"
          label={t('settings.fields.defaultDurationMin')}
          unit={t('units.min')}
          isInteger
          isLast
        />
      </Columns>
    </>
  );
}

function PixFields() {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="secondaryText">{t('settings.pixIntroduction')}</AppText>
      <FormText
        name="pixKey"
        label={t('settings.fields.pixKey')}
        hint={t('settings.pixKeyHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText name="pixCity" label={t('settings.fields.pixCity')} autoCapitalize="words" isLast />
    </>
  );
}

const SECTION_FIELDS = {
  profile: ProfileFields,
  consultations: ConsultationFields,
  region: RegionFields,
  pix: PixFields,
};

export function SettingsFormScreen({ navigation, route }: ScreenProps<'SettingsForm'>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { section } = route.params;
  const Fields = SECTION_FIELDS[section];
  const form = useSettingsForm(section, () => {
    showToast(t('settings.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      form={form}
      title={t(`settings.${section}`)}
      subtitle={t('settings.title')}
      submitLabel={t('common.save')}
    >
      <Card>
        <Fields />
      </Card>
    </FormScreen>
  );
}
