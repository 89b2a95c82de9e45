import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/CardList';
import { Columns } from '../../../components/Columns';
import { IconDisc } from '../../../components/Disc';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { SummaryCard, SummaryTile } from '../../../components/SummaryCard';
import { spacing } from '../../../constants/theme';
import { useFormatter } from '../../../context/FormatterContext';
import { joinCaption } from '../../../helpers/text';
import type { FoodImportResult } from '../../../services/foodImport.service';

export function ImportCounts({ result, isDone }: { result: FoodImportResult; isDone?: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { newCount, existingCount, skippedRows } = result;
  return (
    <SummaryCard>
      <AppText color="summaryText" aria-live="polite">
        <AppText variant="figure" color="figure">
          {formatNumber(newCount)}{' '}
        </AppText>
        {t(`foodImport.counts.${isDone ? 'imported' : 'new'}`, { count: newCount })}
      </AppText>
      <Columns gap={spacing.xs}>
        <SummaryTile label={t('foodImport.counts.existing')} value={formatNumber(existingCount)} />
        <SummaryTile label={t('foodImport.skippedRows')} value={formatNumber(skippedRows.length)} />
      </Columns>
    </SummaryCard>
  );
}

/** `children`, then the rows that the import leaves out, in one scrolling list. */
export function ImportReport({
  result,
  children,
}: {
  result: FoodImportResult;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <CardList
      items={result.skippedRows}
      getKey={row => String(row.rowNumber)}
      header={
        <>
          {children}
          {result.skippedRows.length > 0 && <SectionTitle title={t('foodImport.skippedRows')} />}
        </>
      }
      renderRow={({ rowNumber, name, reason, value }) => (
        <ListRow
          leading={<IconDisc icon="alert-outline" tone="warning" size={34} />}
          title={name || t('foodImport.unnamed')}
          caption={joinCaption(
            t('foodImport.row', { number: rowNumber }),
            t(`foodImport.reasons.${reason}`),
            value && `“${value}”`,
          )}
        />
      )}
    />
  );
}
