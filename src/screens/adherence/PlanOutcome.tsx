import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { comparePlanVersions, findPlanPeriod } from '../../domain/planOutcome';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Plan } from '../../types/records';
import { describeChanges, describePeriod, type OutcomeLine } from './planOutcomeLines';

function LineGroup({ title, lines }: { title: string; lines: OutcomeLine[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.group}>
      <AppText variant="smallLabel">{title}</AppText>
      {lines.map(({ icon, text }) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} size={16 * fontScale} color={colors.secondaryText} />
          <AppText variant="small" color="secondaryText" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** What a plan version changed, and what was measured while it was in force. */
export function PlanOutcome({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const versions = usePatientRecords('plans', plan.patientId);
  const activity = usePatientRecords('activityDays', plan.patientId);
  const assessments = usePatientRecords('assessments', plan.patientId);
  if (!versions || !activity || !assessments) {
    return null;
  }

  const previous = versions.find(({ version }) => version === plan.version - 1);
  const period = findPlanPeriod(plan, versions, formatter.today);
  return (
    <View style={styles.panel}>
      {previous && (
        <LineGroup
          title={t('adherence.outcome.changesTitle', { version: previous.version })}
          lines={describeChanges(t, formatter, comparePlanVersions(previous, plan))}
        />
      )}
      <LineGroup
        title={t('adherence.outcome.periodTitle')}
        lines={describePeriod(t, formatter, period, { activity, assessments })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginBottom: spacing.card,
    padding: spacing.card,
    gap: spacing.card,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  group: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  text: { flex: 1 },
});
