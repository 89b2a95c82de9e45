import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../../components/Disc';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { usePlanFormatter } from '../../../components/plans/planFormatter';
import { SearchSheet } from '../../../components/SearchSheet';
import { Skeleton } from '../../../components/Skeleton';
import { UnsentMark } from '../../../components/sync/UnsentMark';
import { colors, spacing } from '../../../constants/theme';
import { useFeedback } from '../../../context/FeedbackContext';
import { useSyncClient } from '../../../context/SessionContext';
import { calculateDayTotals } from '../../../domain/nutrients';
import { joinCaption, sortByName } from '../../../helpers/text';
import { useAction } from '../../../hooks/useAction';
import { usePracticeRecords } from '../../../hooks/useRecords';
import type { PlanTemplate } from '../../../types/records';

interface Props {
  onSelect(template: PlanTemplate): void;
  onClose(): void;
}

export function TemplateSheet({ onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const { formatKcal } = usePlanFormatter();
  const { askConfirmation, showToast } = useFeedback();
  const sync = useSyncClient();
  const templates = usePracticeRecords('planTemplates');

  const deletion = useAction(async (template: PlanTemplate) => {
    const isConfirmed = await askConfirmation({
      title: t('planTools.templates.deleteTitle', { name: template.name }),
      message: t('planTools.templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.deleteRecord('planTemplates', template);
      showToast(t('planTools.templates.deleted'));
    }
  });

  return (
    <SearchSheet
      title={t('planTools.templates.title')}
      items={sortByName(templates ?? [])}
      onClose={onClose}
      renderEmptyState={closeSheet =>
        templates ? (
          <EmptyState
            title={t('planTools.templates.emptyTitle')}
            message={t('planTools.templates.emptyMessage')}
            action={{ label: t('planTools.backToPlan'), onPress: closeSheet }}
          />
        ) : (
          <Skeleton />
        )
      }
      renderRow={(template, closeSheet) => (
        <View style={styles.row}>
          <View style={styles.choice}>
            <ListRow
              title={template.name}
              caption={joinCaption(
                t('plans.mealCount', { count: template.meals.length }),
                formatKcal(calculateDayTotals(template.meals).kcal),
              )}
              leading={<IconDisc icon="file-document-outline" />}
              onPress={() => closeSheet(() => onSelect(template))}
            >
              <UnsentMark recordId={template.id} />
            </ListRow>
          </View>
          <IconButton
            isPlain
            icon="trash-can-outline"
            color={colors.secondaryText}
            label={t('planTools.templates.delete', { name: template.name })}
            onPress={() => closeSheet(() => void deletion.run(template))}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm, flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
});
