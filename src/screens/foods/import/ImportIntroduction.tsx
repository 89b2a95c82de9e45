import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { IconDisc } from '../../../components/Disc';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/Screen';
import { useImportLimits } from './useFoodImport';

const FACTS = [
  { key: 'formats', icon: 'file-table-outline' },
  { key: 'columns', icon: 'table-column' },
  { key: 'duplicates', icon: 'content-duplicate' },
] as const;

export function ImportIntroduction() {
  const { t } = useTranslation();
  const limits = useImportLimits();
  return (
    <ScrollContent>
      <EmptyState title={t('foodImport.intro.title')} message={t('foodImport.intro.message')} />
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconDisc icon={icon} />}
            title={t(`foodImport.intro.${key}.title`)}
            caption={t(`foodImport.intro.${key}.caption`, limits)}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
