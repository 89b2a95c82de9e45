import { buildFood } from '../../tests/builders';
import { chooseFile, DOS_TABLE, FOOD_TABLE, openFoodPicker, openFoods } from '../support/foods';
import { defineScene } from '../support/screenshots';

defineScene('foods', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.expectText(/Ana Ribeiro/);
  await phone.setControl('storage', 'stalled');
  await openFoods(phone);
  await capture('loading');
  await phone.setControl('storage', 'working');
  await phone.expectText('Almonds');
  await capture('list');
  await phone.setControl('connection', 'offline');
  await phone.tapRow('Almonds');
  await phone.fillFields({ [t('foods.fields.kcal100')]: '2423' });
  await phone.getField(t('foods.fields.fat100')).focus();
  await capture('form-kilojoules');
  await phone.tapRow(t('foods.form.kilojouleTitle', { kcal: 579 }));
  await phone.tap(t('foods.form.addMeasure'));
  await phone.tap(t('foods.form.save'));
  await phone.getButton(t('foods.deletion.action')).scrollIntoViewIfNeeded();
  await capture('form-measures');
  await phone.tap(t('foods.deletion.action'));
  await capture('deletion');
  await phone.tap(t('common.cancel'));
  await phone.fillFields({
    [t('foods.form.measureName', { number: 2 })]: 'cup',
    [t('foods.form.measureGrams', { number: 2 })]: '143',
  });
  await phone.tap(t('foods.form.save'));
  await phone.expectText(t('foods.form.saved'));
  await capture('list-offline');
});

defineScene('foods-long-name', async ({ phone, t, account, capture }) => {
  const name = 'Escondidinho de carne-seca com purê de macaxeira e requeijão';
  await account.saveRecord('foods', buildFood({ name }));
  await phone.launch(account);
  await openFoods(phone);
  await phone.expectText(name);
  await capture('list');
  await phone.tapRow(name);
  await phone.setControl('storage', 'full');
  await phone.fillFields({ [t('foods.fields.kcal100')]: '150' });
  await phone.tap(t('foods.form.save'));
  await phone.expectText(t('errors.device'));
  await capture('save-failed');
});

defineScene('foods-new', async ({ phone, t, account, capture }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.expectText(t('foods.empty.title'));
  await capture('empty');
  await phone.fillFields({ [t('foods.search')]: 'ovo' });
  await capture('no-own-match');
  await phone.tap(t('foods.reference.search'));
  const foodName = phone.language === 'en' ? 'Egg, whole, raw, fresh' : 'Ovo cru';
  await phone.expectText(foodName);
  await capture('reference');
  await phone.tapRow(foodName);
  await capture('reference-detail');
  await phone.tap(t('common.close'));
  await phone.fillFields({ [t('foods.search')]: 'zzz' });
  await capture('no-match');
});

defineScene('foods-import', async ({ phone, t, account, capture }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.tap(t('foods.import'));
  await capture('introduction');
  await phone.setControl('connection', 'offline');
  await capture('offline');
  await phone.setControl('connection', 'online');

  const pendingRoute = new Promise<() => Promise<void>>(resolve => {
    void phone.page.route('**/foods/import/preview', route => resolve(() => route.continue()), {
      times: 1,
    });
  });
  await chooseFile(phone, 'notes.csv', 'Nothing but text');
  const continueRequest = await pendingRoute;
  await capture('loading');
  await continueRequest();
  await phone.expectText(t('foodImport.errors.no_table'));
  await capture('error');

  await chooseFile(phone, 'untitled.csv', 'Rice,130,2.7,28,0.3');
  await phone.expectText(t('foodImport.columns'));
  await capture('incomplete');
  await phone.tapRow(`${t('foods.fields.kcal100')}, `);
  await capture('column-sheet');
  await phone.tap(t('common.close'));

  await chooseFile(phone, 'dos.csv', DOS_TABLE);
  await phone.getText(t('foodImport.encodingHint')).scrollIntoViewIfNeeded();
  await capture('encoding');

  await chooseFile(phone, 'Tabela da clínica.csv', FOOD_TABLE);
  await phone.expectText(t('foodImport.firstFoods'));
  await capture('review');
  await phone.getText('Maçã, Fuji, com casca, crua').scrollIntoViewIfNeeded();
  await capture('review-end');
  await phone.tap(t('foodImport.confirm', { count: 3, total: 3 }));
  await phone.getButton(t('common.done')).waitFor();
  await capture('result');

  await phone.tap(t('common.done'));
  await phone.tap(t('foods.import'));
  await chooseFile(phone, 'rice.csv', 'Name,kcal,Protein,Carbs,Fat\nRice,130,2.7,28,0.3');
  await phone.tap(t('foodImport.confirm', { count: 1, total: 1 }));
  await phone.expectText(t('foodImport.done.title'));
  await capture('result-complete');
});

defineScene('foods-picker', async ({ phone, t, account, capture }) => {
  await openFoodPicker(phone, account);
  await phone.expectText(t('foods.per100'));
  await capture('start');
  await phone.fillFields({ [t('foods.search')]: 'milk' });
  await phone.expectText(t('foods.allergyFlag', { matches: 'milk' }));
  await capture('results');
  await phone.fillFields({ [t('foods.search')]: 'Farofa' });
  await capture('no-match');
  await phone.tap(t('foods.picker.create'));
  await phone.getField(t('foods.fields.kcal100')).waitFor();
  await capture('new-food');
});
