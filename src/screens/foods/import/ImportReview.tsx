import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { FoodRow } from '../../../components/foods/FoodRow';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { ColumnFields, type ColumnFieldsProps } from './ColumnFields';
import { ImportCounts, ImportReport } from './ImportReport';

export function ImportReview(props: ColumnFieldsProps) {
  const { t } = useTranslation();
  const { preview } = props;
  return (
    <ImportReport result={preview}>
      {preview.isMappingComplete ? (
        <ImportCounts result={preview} />
      ) : (
        <Notice tone="warning" icon="table-question" title={t('foodImport.incomplete.title')}>
          {t('foodImport.incomplete.message')}
        </Notice>
      )}
      {preview.blankMacroCount > 0 && (
        <Notice tone="info" icon="information-outline">
          {t('foodImport.blankMacros', { count: preview.blankMacroCount })}
        </Notice>
      )}
      <ColumnFields {...props} />
      {preview.sampleFoods.length > 0 && (
        <>
          <SectionTitle title={t('foodImport.firstFoods')} />
          <RowGroup>
            {preview.sampleFoods.map(food => (
              <FoodRow key={food.name} food={food} />
            ))}
          </RowGroup>
        </>
      )}
    </ImportReport>
  );
}
