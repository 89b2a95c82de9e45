import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useFormatter } from '../../context/FormatterContext';
import { MACROS } from '../../domain/nutrients';
import { joinCaption } from '../../helpers/text';
import type { Plan } from '../../types/records';

/** The g/kg targets as prescribed, with the weight that turns them into grams. */
function PerKgTargets({ plan, weightKg }: Pick<Props, 'plan' | 'weightKg'>) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const amounts = MACROS.map(macro => {
    const amount = plan.macroTargets?.[macro] ?? null;
    return amount !== null && `${t(`plans.macros.${macro}`)}\u00a0${formatDecimal(amount, 2)}`;
  });
  return (
    <ListRow title={t('plans.versions.perKg')} caption={joinCaption(...amounts)}>
      <AppText variant="caption" color="secondaryText">
        {weightKg === undefined
          ? t('plans.details.needsWeight')
          : t('plans.versions.weight', { weight: formatDecimal(weightKg) })}
      </AppText>
    </ListRow>
  );
}

interface Props {
  plan: Plan;
  isActive: boolean;
  weightKg: number | undefined;
  /** Absent when there is no other version to choose. */
  onPress?(): void;
}

export function VersionRow({ plan, isActive, weightKg, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  return (
    <RowGroup>
      <ListRow
        title={t('plans.version', { version: plan.version })}
        caption={t('plans.versions.since', { date: formatDate(plan.startDate) })}
        trailing={
          isActive ? (
            <Chip tone="success" icon="check" label={t('plans.versions.active')} />
          ) : (
            <Chip tone="neutral" icon="lock-outline" label={t('plans.versions.readOnly')} />
          )
        }
        hasChevron={!!onPress}
        onPress={onPress}
      >
        {plan.activeKcalTarget > 0 && (
          <AppText variant="caption" color="secondaryText">
            {t('plans.activeTarget', { kcal: formatNumber(plan.activeKcalTarget) })}
          </AppText>
        )}
        <UnsentMark recordId={plan.id} />
      </ListRow>
      {plan.macroTargets?.unit === 'gramsPerKg' && <PerKgTargets plan={plan} weightKg={weightKg} />}
    </RowGroup>
  );
}
