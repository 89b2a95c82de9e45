import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { OwnFoodList } from './OwnFoodList';
import { ReferenceFoodList } from './ReferenceFoodList';

const SEGMENTS = ['own', 'reference'] as const;

export function FoodsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('own');

  const actions = (
    <>
      <IconButton
        icon="tray-arrow-down"
        label={t('foods.import')}
        onPress={() => navigation.navigate('FoodImport')}
      />
      <IconButton
        icon="plus"
        label={t('foods.new')}
        onPress={() => navigation.navigate('FoodForm', {})}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('foods.title')} actions={actions} />}
      toolbar={
        <>
          <SearchField label={t('foods.search')} value={query} onChange={setQuery} />
          <SegmentedControl
            options={SEGMENTS.map(value => ({ value, label: t(`foods.segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
    >
      {segment === 'own' ? (
        <OwnFoodList query={query} onSearchReference={() => setSegment('reference')} />
      ) : (
        <ReferenceFoodList query={query} />
      )}
    </Screen>
  );
}
