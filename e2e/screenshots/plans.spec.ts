import { buildMeal, buildMealItem, buildPatient } from '../../tests/builders';
import { openPlan, savePlan } from '../support/plans';
import { capturePdf, defineScene } from '../support/screenshots';

defineScene('plan-version', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openPatient('Ana Ribeiro');
  await phone.tapRow('Weight loss, phase 2');
  await capture('active');
  await phone.getText('Fill half the plate with salad.').scrollIntoViewIfNeeded();
  await capture('meals');
  await phone.tap(t('common.more'));
  await phone.tapRow(t('planTools.templates.save'));
  await phone.getField(t('planTools.templates.name')).waitFor();
  await capture('save-template');
  await phone.tap(t('common.close'));
  await phone.tapRow(t('plans.version', { version: 2 }));
  await capture('versions');
  await phone.tapRow(t('plans.version', { version: 1 }));
  await phone.expectText(t('plans.versions.readOnly'));
  await capture('earlier');

  await phone.tapRow(t('plans.versions.replaced', { version: 2 }));
  await phone.setControl('storage', 'stalled');
  await phone.tap(t('common.edit'));
  await capture('editor-loading');
});

defineScene('plan-editor', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openPatient('Ana Ribeiro');
  await phone.tapRow('Weight loss, phase 2');
  await phone.tap(t('common.edit'));
  await phone.expectText(t('plans.details.title'));
  await capture('top');
  await phone.fillFields({ [t('plans.item.gramsOf', { name: 'Olive oil' })]: '2500' });
  await phone.getButton(t('plans.item.addTo', { name: 'Lunch' })).scrollIntoViewIfNeeded();
  await capture('grams-error');
  await phone.fillFields({ [t('plans.item.gramsOf', { name: 'Olive oil' })]: '13' });
  await phone.tapRow('Chicken breast, grilled');
  await phone.tapRow(t('plans.item.lock'));
  await capture('item');
  await phone.tap(t('common.done'));
  await phone.tapRow('Lunch');
  await capture('meal');
  await phone.tap(t('common.done'));
  await phone.tapRow(t('plans.details.title'));
  await phone.tap(t('plans.details.addMacroTargets'));
  await phone.fillFields({ [t('plans.macros.protein')]: '25', [t('plans.macros.fat')]: '30' });
  await capture('details');
  await phone.tap(t('planTools.fit.title'));
  await phone.expectText(t('planTools.fit.reached'));
  await capture('fit');
  await phone.tap(t('planTools.fit.apply'));
  await phone.expectText(t('planTools.fit.applied'));
  await capture('fit-applied');
  await phone.tap(t('common.more'));
  await capture('menu');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.back'));
  await capture('leave');
  await phone.tapRow(t('plans.draft.keep'));
  await phone.setControl('connection', 'offline');
  await phone.tap(t('common.edit'));
  await phone.expectText(t('plans.draft.restored'));
  await capture('draft-offline');
});

defineScene('plan-new', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await phone.openPatient('Maria Ângela');
  await phone.tapRow(t('overview.plan.create'));
  await phone.expectText(t('planTools.templates.start'));
  await capture('empty');
  await phone.tap(t('plans.editor.save'));
  await capture('errors');
  await phone.tap(t('plans.meal.add'));
  await capture('add-meal');
  await phone.tap(t('common.close'));
  await phone.tapRow(t('planTools.copy.start'));
  await capture('copy');
  await phone.tap(t('common.close'));
  await phone.tapRow(t('planTools.templates.start'));
  await capture('templates');
  await phone.tapRow('Training day');
  await phone.expectText('Breakfast');
  await capture('from-template');
  await phone.tapRow(t('plans.details.title'));
  await phone.fillFields({ [t('plans.fields.kcalTarget')]: '6000' });
  await phone.tap(t('planTools.fit.title'));
  await phone.expectText(t('planTools.fit.unreachable'));
  await capture('fit-unreachable');
});

defineScene('plan-first', async ({ phone, t, account, capture }) => {
  await account.saveRecord('patients', buildPatient());
  await phone.launch(account);
  await phone.openPatient('Ana Ribeiro');
  await phone.tapRow(t('overview.plan.create'));
  await phone.tapRow(t('planTools.templates.start'));
  await phone.expectText(t('planTools.templates.emptyTitle'));
  await capture('no-templates');
  await phone.tap(t('planTools.backToPlan'));
  await phone.fillFields({
    [t('plans.fields.name')]: 'Weight loss',
    [t('plans.fields.kcalTarget')]: '1800',
  });
  await phone.tap(t('plans.meal.add'));
  await phone.tapRow(t('plans.meal.presets.lunch'));
  await phone.tapRow(phone.language === 'en' ? 'Rice, brown' : 'Arroz integral');
  await phone.getButton(t('plans.meal.add')).scrollIntoViewIfNeeded();
  await capture('first-food');
  await phone.setControl('storage', 'full');
  await phone.tap(t('plans.meal.add'));
  await phone.tapRow(t('plans.meal.presets.dinner'));
  await phone.getField(t('foods.search')).waitFor();
  await phone.tap(t('common.close'));
  await phone.expectText(t('plans.draft.failed'));
  await capture('storage-full');
});

defineScene('plan-outdated', async ({ phone, t, account, capture }) => {
  const macroTargets = { unit: 'gramsPerKg', protein: 1.6, carb: 4, fat: 0.9 } as const;
  const items = [buildMealItem(), buildMealItem({ foodName: 'Queijo minas frescal', grams: 30 })];
  const plan = await savePlan(account, { macroTargets, meals: [buildMeal({ items })] });
  const assessment = { date: plan.startDate, weightKg: 72.5, heightCm: 170 };
  await account.saveRecord('assessments', { ...assessment, patientId: plan.patientId });
  await phone.launch(account);
  await openPlan(phone);
  await phone.setControl('connection', 'offline');
  await phone.getText(t('foods.allergyFlag', { matches: 'milk' })).scrollIntoViewIfNeeded();
  await capture('per-kg-offline');
  await phone.setControl('connection', 'online');
  await phone.tap(t('common.edit'));
  await phone.fillFields({ [t('plans.item.gramsOf', { name: 'Rice' })]: '200' });
  await account.saveRecord('plans', { ...plan, kcalTarget: 2000 });
  await phone.getText(t('plans.draft.outdated', { version: 2 })).scrollIntoViewIfNeeded();
  await capture('editor');
});

const MEAL_NAMES = ['Café da manhã', 'Colação', 'Almoço', 'Lanche', 'Jantar', 'Ceia'];
const FOOD_NAMES = [
  'Pão francês',
  'Feijão carioca, cozido',
  'Maçã',
  'Chicken, broilers or fryers, breast, skinless, boneless, meat only, cooked, grilled',
  'Açaí, polpa congelada',
];

defineScene('plan-document', async ({ phone, t, demo, capture }) => {
  const measure = { name: 'colher de sopa', grams: 20 };
  const substitutions = [buildMealItem({ foodName: 'Mandioca cozida', grams: 60, measure })];
  const meals = MEAL_NAMES.map((name, mealIndex) =>
    buildMeal({
      name,
      time: `${String(7 + mealIndex * 3).padStart(2, '0')}:00`,
      instructions: mealIndex % 2 ? '' : 'Mastigue devagar e evite líquidos durante a refeição.',
      items: FOOD_NAMES.map((foodName, index) =>
        buildMealItem({
          foodName,
          grams: 30 + index * 10,
          ...(index % 2 ? { measure, substitutions } : {}),
        }),
      ),
    }),
  );
  await demo.api.saveRecord('plans', {
    patientId: demo.patients.maria.id,
    name: 'Recuperação pós-cirúrgica, fase de transição',
    startDate: demo.getDate(0),
    kcalTarget: 1900,
    activeKcalTarget: 200,
    instructions: 'Beba 2 litros de água por dia.\nPrefira preparações cozidas & sem frituras.',
    meals,
  });
  await phone.launch(demo.api);
  await phone.openPatient('Maria Ângela');
  await phone.tapRow('Recuperação');
  await capture('long-names');
  await phone.tap(t('planTools.pdf.share'));
  await capturePdf(phone, 'meal-plan');
});
