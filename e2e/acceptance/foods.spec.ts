import { expect, test } from '../support/fixtures';
import { chooseFile, DOS_TABLE, FOOD_TABLE, openFoods } from '../support/foods';

const RICE = { name: 'Rice', kcal100: 130, protein100: 2.7, carb100: 28, fat100: 0.3 };
const RICE_FIELDS = { Name: 'Rice', Energy: '130', Protein: '2,7', Carbohydrate: '28', Fat: '0.3' };

test('a new food reaches the server with its household measure', async ({ phone, account }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.tap('Add food');
  await phone.fillFields(RICE_FIELDS);
  await phone.tap('Add measure');
  await phone.fillFields({ 'Measure 1': 'cup', 'Weight 1': '158' });
  await phone.tap('Save food');

  await expect
    .poll(() => account.sendRequest({ url: '/foods' }))
    .toMatchObject({ items: [{ ...RICE, measures: [{ name: 'cup', grams: 158 }] }] });
});

test('energy that looks like kJ gets a hint and still saves', async ({ phone, account }) => {
  await account.saveRecord('foods', RICE);
  await phone.launch(account);
  await openFoods(phone);
  await phone.tapRow('Rice');
  await phone.fillFields({ Energy: '544' });
  await phone.expectText('This looks like kJ (130 kcal).');
  await phone.tap('Save food');

  await phone.expectText('544 kcal');
});

test('deleting the last food brings back the empty state', async ({ phone, account }) => {
  await account.saveRecord('foods', RICE);
  await phone.launch(account);
  await openFoods(phone);
  await phone.tapRow('Rice');
  await phone.fillFields({ Name: 'Edited rice' });
  await phone.tap('Delete food');
  await phone.tap('Delete');

  await phone.expectText('No foods yet');
});

test('a reference food can be found and copied offline', async ({ phone, account }) => {
  await phone.launch(account, { connection: 'offline' });
  await openFoods(phone);
  await phone.openTab('Reference');
  await phone.fillFields({ 'Search foods': 'banana' });
  await phone.tapRow('Bananas, raw');
  await phone.tap('Copy to my foods');
  await phone.expectText('Copied to My foods');
  await phone.openTab('My foods');

  await phone.expectText('Bananas, raw');
});

test('a search without an own food continues in the reference foods', async ({
  phone,
  account,
}) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.fillFields({ 'Search foods': 'banana' });
  await phone.tap('Search the reference foods');

  await phone.expectText('Bananas, raw');
});

test('misread accents are corrected by choosing the encoding', async ({ phone, account }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.tap('Import foods');
  await chooseFile(phone, 'table.csv', DOS_TABLE);
  await phone.tapRow('File saved on, ');
  await phone.tapRow('MS-DOS');
  await phone.expectText('Chá mate');
  await phone.tap('Import 1 food');

  await expect
    .poll(() => account.sendRequest({ url: '/foods' }))
    .toMatchObject({ items: [{ name: 'Chá mate' }] });
});

test('imported foods appear in the library', async ({ phone, account }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.tap('Import foods');
  await chooseFile(phone, 'table.csv', FOOD_TABLE);
  await phone.tap('Import 3 foods');
  await phone.expectText('Row 5 · No energy value');
  await phone.tap('Done');

  await phone.expectText('Feijão, carioca, cozido');
});

test('a corrected serving weight is applied to the import', async ({ phone, account }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.tap('Import foods');
  await chooseFile(phone, 'table.csv', 'Name,kcal,Protein,Carbs,Fat\nRice,65,1.35,14,0.15');
  await phone.tapRow('Values are per, ');
  await phone.tapRow('Another weight');
  await phone.fillFields({ 'Serving weight': '50' });
  await phone.tap('Done');
  await phone.expectText('130 kcal');
  await phone.tap('Import 1 food');

  await expect.poll(() => account.sendRequest({ url: '/foods' })).toMatchObject({ items: [RICE] });
});

test('an import that lost its connection can be retried', async ({ phone, account }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.tap('Import foods');
  await phone.page.route('**/foods/import/preview', route => route.abort(), { times: 1 });
  await chooseFile(phone, 'table.csv', FOOD_TABLE);
  await phone.tap('Retry');

  await expect(phone.getButton('Import 3 foods')).toBeEnabled();
});

test('a file over the size limit is refused with the limit', async ({ phone, account }) => {
  await phone.launch(account);
  await openFoods(phone);
  await phone.tap('Import foods');
  await chooseFile(phone, 'table.csv', Buffer.alloc(6 * 1024 * 1024));

  await phone.expectText(/^This file is over 5 MB/);
});
