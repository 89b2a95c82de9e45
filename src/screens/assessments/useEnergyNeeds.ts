import { useState } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import type { ReferenceSex } from '../../domain/anthropometry';
import {
  calculateEnergyTarget,
  calculateRestingEnergy,
  ENERGY_EQUATIONS,
  findActivityFactor,
  findLeanMass,
  type ActivityLevel,
  type EnergyEquation,
} from '../../domain/energyNeeds';
import { calculateAge } from '../../helpers/calendar';
import type { Assessment, Patient } from '../../types/records';

export type EnergyNeeds = ReturnType<typeof useEnergyNeeds>;

/** The choices of the energy needs sheet and their result, at the patient's age today. */
export function useEnergyNeeds(patient: Patient, assessment: Assessment) {
  const { today } = useFormatter();
  const [sex, setSex] = useState<ReferenceSex | null>(
    patient.sex === 'other' ? (assessment.skinfolds?.coefficientSex ?? null) : patient.sex,
  );
  const [chosenEquation, setEquation] = useState<EnergyEquation>();
  const [activityLevel, setActivityLevel] = useState<ActivityLevel>('light');
  const [adjustmentKcal, setAdjustmentKcal] = useState(0);

  const age = calculateAge(patient.birthDate, today);
  const { weightKg, heightCm } = assessment;
  const inputs = { sex, age, weightKg, heightCm, leanMassKg: findLeanMass(assessment) };
  const estimates = ENERGY_EQUATIONS.map(equation => ({
    equation,
    ...calculateRestingEnergy(equation, inputs),
  }));
  const usableEstimates = estimates.filter(estimate => estimate.status === 'calculated');
  const selected =
    usableEstimates.find(({ equation }) => equation === chosenEquation) ?? usableEstimates.at(0);
  const activity = selected && findActivityFactor(selected.equation, activityLevel);

  return {
    sex,
    age,
    estimates,
    adjustmentKcal,
    /** Undefined while no equation has all its inputs. */
    result: selected &&
      activity && {
        equation: selected.equation,
        activity,
        ...calculateEnergyTarget(selected.kcal, activity.factor, adjustmentKcal),
      },
    setSex,
    setEquation,
    setActivityLevel,
    setAdjustmentKcal,
  };
}
