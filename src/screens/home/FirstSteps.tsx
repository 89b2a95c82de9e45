import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconDisc } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { usePracticeRecords, useProfile } from '../../hooks/useRecords';

/** Home of a practice that has no patient yet. */
export function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultPrice } = useProfile();
  const foods = usePracticeRecords('foods') ?? [];
  const steps = [
    {
      name: 'settings',
      icon: 'tag-outline',
      isDone: defaultPrice > 0,
      onPress: () => navigation.navigate('SettingsForm', { section: 'consultations' }),
    },
    {
      name: 'foods',
      icon: 'food-apple-outline',
      isDone: foods.length > 0,
      onPress: () => navigation.navigate('Foods'),
    },
  ] as const;
  return (
    <>
      <EmptyState
        title={t('home.welcome.title')}
        message={t('home.welcome.message')}
        action={{
          label: t('home.welcome.addPatient'),
          icon: 'plus',
          onPress: () => navigation.navigate('PatientForm', {}),
        }}
      />
      <SectionTitle title={t('home.steps.title')} />
      <RowGroup>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            title={t(`home.steps.${name}.title`)}
            caption={t(`home.steps.${name}.caption`)}
            leading={<IconDisc icon={icon} />}
            trailing={isDone && <Chip tone="success" icon="check" label={t('home.steps.done')} />}
            hasChevron={!isDone}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
