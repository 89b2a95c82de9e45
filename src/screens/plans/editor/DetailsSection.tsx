import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { IconDisc } from '../../../components/Disc';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormDateTime } from '../../../components/form/FormDateTime';
import { FormNumber, FormText } from '../../../components/form/FormText';
import { Icon } from '../../../components/Icon';
import { InlineAction } from '../../../components/InlineAction';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../context/FormatterContext';
import { MACROS } from '../../../domain/nutrients';
import { joinCaption } from '../../../helpers/text';
import { hasMacroTargets, readNumbers, type MacroUnit } from './planDetails';
import type { PlanEditorController } from './usePlanEditor';

const MACRO_UNITS = ['percent', 'gramsPerKg'] as const;

function MacroTargetFields({ unit, weightKg }: { unit: MacroUnit; weightKg: number | undefined }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const weightHint = weightKg
    ? t('plans.details.weightHint', { weight: formatDecimal(weightKg) })
    : t('plans.details.needsWeight');
  return (
    <>
      <FormChoice
        name="macroUnit"
        label={t('plans.fields.macroTargets')}
        hint={unit === 'percent' ? t('plans.details.macroHint') : weightHint}
        options={MACRO_UNITS.map(value => ({ value, label: t(`plans.details.units.${value}`) }))}
      />
      <Columns minimumWidth={unit === 'percent' ? 70 : 90}>
        {MACROS.map(macro => (
          <FormNumber
            key={macro}
            name={macro}
            label={t(`plans.macros.${macro}`)}
            unit={t(unit === 'percent' ? 'units.percent' : 'plans.details.gramsPerKg')}
          />
        ))}
      </Columns>
    </>
  );
}

interface Props {
  controller: PlanEditorController;
  isExpanded: boolean;
  onToggle(): void;
}

export function DetailsSection({ controller, isExpanded, onToggle }: Props) {
  const { form, schema, editor, weightKg } = controller;
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { startDate, macroUnit } = form.values;
  const activeKcalTarget = readNumbers(form.values, schema).activeKcalTarget ?? 0;
  const [showsMacros, setShowsMacros] = useState(false);
  if (!showsMacros && hasMacroTargets(form.values)) {
    setShowsMacros(true);
  }
  const caption = joinCaption(
    t('plans.details.starts', { date: formatDate(startDate) }),
    activeKcalTarget > 0 && t('plans.activeTarget', { kcal: formatNumber(activeKcalTarget) }),
  );

  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <View style={styles.title}>
          <ListRow
            title={t('plans.details.title')}
            caption={isExpanded ? undefined : caption}
            leading={<IconDisc icon="tune-variant" size={34} />}
          />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.secondaryText} />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          <FormText name="name" label={t('plans.fields.name')} />
          <FormDateTime name="startDate" mode="date" label={t('plans.fields.startDate')} />
          <Columns>
            <FormNumber
              isInteger
              name="kcalTarget"
              label={t('plans.fields.kcalTarget')}
              unit={t('units.kcal')}
            />
            <FormNumber
              isInteger
              name="activeKcalTarget"
              label={t('plans.fields.activeKcalTarget')}
              hint={t('plans.details.activeHint')}
              unit={t('units.kcal')}
            />
          </Columns>
          <View>
            <InlineAction
              icon="calculator-variant-outline"
              label={t('plans.details.energyNeeds')}
              onPress={() => editor.openSheet({ kind: 'energyNeeds' })}
            />
            {!showsMacros && (
              <InlineAction
                icon="chart-donut"
                label={t('plans.details.addMacroTargets')}
                onPress={() => setShowsMacros(true)}
              />
            )}
          </View>
          {showsMacros && <MacroTargetFields unit={macroUnit} weightKg={weightKg} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  fields: { paddingBottom: spacing.card, gap: spacing.card },
});
