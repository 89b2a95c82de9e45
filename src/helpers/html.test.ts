import { html } from './html';

test('user text is escaped and nested templates are not', () => {
  const items = ['<b>', 'A & "B"'].map(name => html`<li>${name}</li>`);
  expect(html`${items}${false}${null}`.markup).toBe(
    '<li>&lt;b&gt;</li><li>A &amp; &quot;B&quot;</li>',
  );
});
