import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/form/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';

const GOALS = ['lose', 'maintain', 'gain'] as const;
/** Starting points, which the nutritionist then adjusts in steps. */
const PRESET_KCAL = { lose: -500, maintain: 0, gain: 300 };
const STEP_KCAL = 50;
const MAXIMUM_KCAL = 1500;

interface Props {
  /** Negative for a deficit. */
  valueKcal: number;
  onChange(valueKcal: number): void;
}

export function GoalAdjustment({ valueKcal, onChange }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const label = t('energyNeeds.goal');
  const goal = GOALS.find(value => Math.sign(PRESET_KCAL[value]) === Math.sign(valueKcal));

  function addKcal(kcal: number) {
    onChange(Math.min(Math.max(valueKcal + kcal, -MAXIMUM_KCAL), MAXIMUM_KCAL));
  }

  return (
    <FieldFrame label={label}>
      <SegmentedControl
        kind="radio"
        label={label}
        options={GOALS.map(value => ({ value, label: t(`energyNeeds.goals.${value}`) }))}
        value={goal ?? ''}
        onChange={value => onChange(PRESET_KCAL[value])}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('energyNeeds.decrease', { kcal: STEP_KCAL })}
          onPress={() => addKcal(-STEP_KCAL)}
        />
        <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
          {t(`energyNeeds.adjustment.${goal ?? 'maintain'}`, {
            kcal: formatNumber(Math.abs(valueKcal)),
          })}
        </AppText>
        <IconButton
          icon="plus"
          label={t('energyNeeds.increase', { kcal: STEP_KCAL })}
          onPress={() => addKcal(STEP_KCAL)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
