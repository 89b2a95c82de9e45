import type { ApiSession } from '../../dev/seed/apiSession';
import { buildPatient } from '../../tests/builders';
import type { Phone } from './phone';

export const FOOD_TABLE = `Tabela da clínica
Alimento;Energia (kcal);Proteína (g);Carboidrato (g);Lipídeos (g)
Arroz, integral, cozido;124;2,6;25,8;1,0
Feijão, carioca, cozido;76;4,8;13,6;0,5
Leite, de vaca, integral;*;*;*;*
Maçã, Fuji, com casca, crua;56;0,3;15,2;Tr
Pão de queijo;363;ver rótulo;34,2;24,6
`;

/** `Chá mate` in DOS 850, whose á is a no-break space on Windows. */
export const DOS_TABLE = Buffer.from(
  'Name,kcal,Protein,Carbs,Fat\nCh\xa0 mate,3,0,0.6,0',
  'latin1',
);

export async function openFoods(phone: Phone) {
  await phone.tap(phone.t('home.foods'));
}

export async function chooseFile(phone: Phone, name: string, content: string | Buffer) {
  const { t } = phone;
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(
    new RegExp(`^(${t('foodImport.chooseFile')}|${t('foodImport.chooseAnotherFile')})$`),
  );
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Starts the first plan of a new patient who is allergic to milk, and opens its food picker. */
export async function openFoodPicker(phone: Phone, account: ApiSession) {
  const { t } = phone;
  const patient = await account.saveRecord('patients', buildPatient({ allergies: 'milk' }));
  await phone.launch(account);
  await phone.openPatient(patient.name);
  await phone.tapRow(t('overview.plan.create'));
  await phone.tap(t('plans.meal.add'));
  await phone.tapRow(t('plans.meal.presets.lunch'));
  await phone.getField(t('foods.search')).waitFor();
}
