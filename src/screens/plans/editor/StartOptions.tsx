import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { IconDisc } from '../../../components/Disc';
import { ListRow } from '../../../components/ListRow';
import type { MealEditor } from './mealEditor';
import { useCopySources } from './useCopySources';

/** The shortcuts of a plan that has no meals yet. */
export function StartOptions({ editor, patientId }: { editor: MealEditor; patientId: string }) {
  const { t } = useTranslation();
  const canCopy = useCopySources(patientId)?.length !== 0;
  return (
    <RowGroup>
      <ListRow
        hasChevron
        title={t('planTools.templates.start')}
        leading={<IconDisc icon="file-document-multiple-outline" size={34} />}
        onPress={() => editor.openSheet({ kind: 'templates' })}
      />
      {canCopy && (
        <ListRow
          hasChevron
          title={t('planTools.copy.start')}
          caption={t('planTools.copy.caption')}
          leading={<IconDisc icon="account-arrow-right-outline" size={34} />}
          onPress={() => editor.openSheet({ kind: 'copyPlan' })}
        />
      )}
    </RowGroup>
  );
}
