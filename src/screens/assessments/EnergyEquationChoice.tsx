import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { RadioRow } from '../../components/RadioRow';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { ADULT_AGE } from '../../domain/anthropometry';
import type { EnergyEquation } from '../../domain/energyNeeds';
import type { EnergyNeeds } from './useEnergyNeeds';

type Estimate = EnergyNeeds['estimates'][number];

interface RowProps {
  estimate: Estimate;
  isSelected: boolean;
  onPress(): void;
}

function EquationRow({ estimate, isSelected, onPress }: RowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const name = t(`energyNeeds.equations.${estimate.equation}`);

  // Not a disabled control, which would dim the reason below readable contrast.
  if (estimate.status !== 'calculated') {
    return (
      <View style={styles.row} accessible>
        <Icon name="minus-circle-outline" size={20} color={colors.placeholder} />
        <View style={styles.unavailableText}>
          <AppText color="secondaryText">{name}</AppText>
          <AppText variant="small" color="warning">
            {t(`energyNeeds.unavailable.${estimate.status}`, { age: ADULT_AGE })}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <RadioRow isSelected={isSelected} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="label" color={isSelected ? 'primary' : 'secondaryText'}>
          {t('energyNeeds.kcal', { kcal: formatNumber(estimate.kcal) })}
        </AppText>
      </View>
    </RadioRow>
  );
}

interface Props {
  estimates: readonly Estimate[];
  value: EnergyEquation | undefined;
  onChange(equation: EnergyEquation): void;
}

/** Every equation with its resting energy, or with the reason why it has none. */
export function EnergyEquationChoice({ estimates, value, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('energyNeeds.restingEnergy');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {estimates.map(estimate => (
            <EquationRow
              key={estimate.equation}
              estimate={estimate}
              isSelected={estimate.equation === value}
              onPress={() => onChange(estimate.equation)}
            />
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  name: { flexShrink: 1 },
  unavailableText: { flex: 1 },
});
