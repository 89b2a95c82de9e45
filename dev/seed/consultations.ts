import { toInstant } from '../../src/helpers/calendar';
import { DEMO_TIME_ZONE } from './apiSession';
import type { DemoPractice } from './index';

const ANA_TRANSCRIPT = `How have the last four weeks been?
Better than I expected. The night shifts are still the hard part.
What do you eat on those nights?
I take a sandwich, but around three I usually get biscuits from the machine.
And breakfast on the other days?
Oats, a banana and two eggs. I do not skip it any more.
Any bloating since you changed to lactose-free milk?
No bloating at all. I sleep better too.
Your weight today is 73.1 kilos and your waist is 81 centimetres.
I want to reach 68 kilos before my sister's wedding.
That is realistic. Let's pack fruit and boiled eggs for the night shifts, and walk thirty minutes on your days off.
I can prepare them on Sunday.
Good. We will meet again in four weeks.`;

const ANA_SUMMARY = `Goals
• I want to reach 68 kilos before my sister's wedding.

Eating habits
• I take a sandwich, but around three I usually get biscuits from the machine.

Symptoms and history
• No bloating at all.

Agreed next steps
• Let's pack fruit and boiled eggs for the night shifts, and walk thirty minutes on your days off.`;

const DIEGO_TRANSCRIPT = `What did your last blood test show?
Fasting glucose was 118. It was 131 in the test before.
Are you still drinking soft drinks?
Only on Sundays. I have not managed to cut down on white bread.
Let's change to wholegrain bread and walk fifteen minutes after dinner.`;

const DIEGO_SUMMARY = `Measurements
• Fasting glucose was 118.

Agreed next steps
• Let's change to wholegrain bread and walk fifteen minutes after dinner.`;

const MARIA_NOTES = `Preferred not to be recorded. Appetite is low since the surgery, worst at dinner.
Agreed on six small meals with protein in each. Her daughter will help with the shopping.`;

export async function seedConsultations({ api, patients, getDate }: DemoPractice): Promise<void> {
  const { ana, diego, maria } = patients;
  // Patient, day offset, time, seconds recorded, transcript, summary.
  const rows = [
    [ana, -35, '10:02', 2315, ANA_TRANSCRIPT, ANA_SUMMARY],
    [diego, -28, '14:05', 1648, DIEGO_TRANSCRIPT, DIEGO_SUMMARY],
    [maria, -20, '09:04', 0, '', MARIA_NOTES],
  ] as const;
  for (const [{ id: patientId }, dayOffset, time, durationSec, transcript, summary] of rows) {
    const startedAt = toInstant({ date: getDate(dayOffset), time }, DEMO_TIME_ZONE);
    await api.saveRecord('consultations', {
      patientId,
      startedAt,
      consentedAt: transcript ? startedAt : null,
      durationSec,
      transcript,
      summary,
    });
  }
}
