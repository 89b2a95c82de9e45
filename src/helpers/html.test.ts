import { html, splitAtSlot } from './html';

test('user text is escaped and nested templates are not', () => {
  const items = ['<b>', 'A & "B"'].map(name => html`<li>${name}</li>`);
  expect(html`${items}${false}${null}`.markup).toBe(
    '<li>&lt;b&gt;</li><li>A &amp; &quot;B&quot;</li>',
  );
});

test('text that looks like the slot does not split the markup', () => {
  const parts = splitAtSlot(slot => html`<b>${'<!--slot-->'}${slot}</b>`);
  expect(parts).toEqual(['<b>&lt;!--slot--&gt;', '</b>']);
});
