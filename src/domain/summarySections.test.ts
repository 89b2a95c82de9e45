import { getSummaryPreview, parseSummary } from './summarySections';

const SUMMARY = 'Goals\n• Lose weight.\n• Sleep more.\n\nNext steps\n• Walk.';

test('a suggested summary is parsed into headings and bullets', () => {
  expect(parseSummary(SUMMARY)).toEqual([
    { heading: 'Goals', lines: ['Lose weight.', 'Sleep more.'] },
    { heading: 'Next steps', lines: ['Walk.'] },
  ]);
});

test('typed bullets with no heading stay free text', () => {
  expect(parseSummary('• Eggs\n• Oats')).toEqual([{ heading: null, lines: ['• Eggs\n• Oats'] }]);
});

test('a preview puts the sections on one line', () => {
  expect(getSummaryPreview(SUMMARY)).toBe('Goals: Lose weight. Sleep more · Next steps: Walk.');
});
