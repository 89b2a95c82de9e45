import { buildConsultationDraft } from './consultationDrafts';

const TEXTS = { summary: 'Eats late.', transcript: 'I eat late.' };

test('unchanged texts give no draft', () => {
  expect(buildConsultationDraft(TEXTS, { ...TEXTS })).toBeNull();
});

test('a draft holds only the edited field, before and after', () => {
  expect(buildConsultationDraft(TEXTS, { ...TEXTS, summary: 'Eats early.' })).toEqual({
    changes: { summary: 'Eats early.' },
    baseValues: { summary: 'Eats late.' },
  });
});
