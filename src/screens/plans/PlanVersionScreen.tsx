import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { FormSection } from '../../components/form/FormSection';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { AllergyNotice } from '../../components/patients/AllergyNotice';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { DaySummary } from '../../components/plans/DaySummary';
import { MealCard } from '../../components/plans/MealCard';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/FormatterContext';
import { calculateDayTotals } from '../../domain/nutrients';
import { findPlanWeight, resolveDailyTargets } from '../../domain/plans/targets';
import { findActivePlan } from '../../domain/planVersions';
import { createFileStem } from '../../helpers/fileName';
import { useAction } from '../../hooks/useAction';
import { usePatientRecords, useProfile, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import type { Patient, Plan } from '../../types/records';
import { renderPlanDocument } from './planDocument';
import { SaveTemplateSheet } from './sheets/SaveTemplateSheet';
import { VersionSheet } from './sheets/VersionSheet';
import { VersionRow } from './VersionRow';

type Props = ScreenProps<'PlanVersion'>;

interface VersionProps extends Pick<Props, 'navigation'> {
  patient: Patient;
  plan: Plan;
  plans: Plan[];
}

function PlanVersion({ patient, plan, plans, navigation }: VersionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sharing } = useAdapters();
  const author = useProfile();
  const weightKg = findPlanWeight(plan, usePatientRecords('assessments', patient.id) ?? []);
  const [sheet, setSheet] = useState<'menu' | 'versions' | 'saveTemplate' | null>(null);
  const closeSheet = () => setSheet(null);
  const activePlan = findActivePlan(plans) ?? plan;
  const isActive = plan.id === activePlan.id;

  const pdfSharing = useAction(() =>
    sharing.sharePdf(
      createFileStem(t('plans.plan'), patient.name),
      renderPlanDocument({ plan, patient, author, formatter, t }),
    ),
  );
  const editButton = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('PlanEditor', { patientId: patient.id }),
  } as const;

  return (
    <Screen
      header={
        <ScreenHeader
          title={plan.name}
          subtitle={patient.name}
          actions={
            <IconButton
              icon="dots-horizontal"
              label={t('common.more')}
              onPress={() => setSheet('menu')}
            />
          }
        />
      }
    >
      <ScrollContent key={plan.id}>
        <AllergyNotice patient={patient} />
        {!isActive && (
          <Notice
            tone="info"
            icon="history"
            onPress={() => navigation.setParams({ planId: activePlan.id })}
          >
            {t('plans.versions.replaced', { version: activePlan.version })}
          </Notice>
        )}
        <DaySummary
          totals={calculateDayTotals(plan.meals)}
          targets={resolveDailyTargets(plan.kcalTarget, plan.macroTargets, weightKg)}
        />
        <VersionRow
          plan={plan}
          isActive={isActive}
          weightKg={weightKg}
          onPress={plans.length > 1 ? () => setSheet('versions') : undefined}
        />
        {plan.meals.map(meal => (
          <MealCard key={meal.id} meal={meal} allergies={patient.allergies} showsTotals />
        ))}
        {plan.meals.length === 0 && (
          <Notice tone="neutral" icon="silverware-fork-knife">
            {t('plans.versions.noMeals')}
          </Notice>
        )}
        {plan.instructions ? (
          <FormSection title={t('plans.fields.instructions')} icon="text-box-outline">
            <AppText>{plan.instructions}</AppText>
          </FormSection>
        ) : null}
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow
          secondary={isActive ? editButton : undefined}
          primary={{
            icon: 'export-variant',
            label: t('planTools.pdf.share'),
            isBusy: pdfSharing.isRunning,
            onPress: pdfSharing.run,
          }}
        />
      </ScreenFooter>
      {sheet === 'menu' && (
        <MenuSheet
          title={t('plans.plan')}
          onClose={closeSheet}
          actions={[
            {
              label: t('planTools.templates.save'),
              icon: 'content-save-plus-outline',
              onPress: () => setSheet('saveTemplate'),
            },
            plans.length > 1 && {
              label: t('plans.versions.title'),
              icon: 'history',
              onPress: () => setSheet('versions'),
            },
          ]}
        />
      )}
      {sheet === 'versions' && (
        <VersionSheet
          plans={plans}
          selectedId={plan.id}
          onSelect={planId => navigation.setParams({ planId })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'saveTemplate' && <SaveTemplateSheet content={plan} onClose={closeSheet} />}
    </Screen>
  );
}

export function PlanVersionScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const { patientId, planId } = route.params;
  const patient = useRecord('patients', patientId);
  const plans = usePatientRecords('plans', patientId);
  const plan = plans?.find(({ id }) => id === planId);
  if (!patient || !plans || !plan) {
    return (
      <PlaceholderScreen title={t('plans.plan')} isLoading={patient === undefined || !plans} />
    );
  }
  return <PlanVersion patient={patient} plan={plan} plans={plans} navigation={navigation} />;
}
