import type { Consultation } from '../types/records';
import { readDraft, removeDraft, writeDraft } from './drafts';
import type { EncryptedStore } from './encryptedStore';

export type ConsultationTexts = Pick<Consultation, 'summary' | 'transcript'>;

/** Only the edited fields, so that a later change to the other field is not reverted. */
export interface ConsultationDraft {
  changes: Partial<ConsultationTexts>;
  /** The same fields before the first edit, for the server's conflict check. */
  baseValues: Partial<ConsultationTexts>;
}

export interface DraftTarget {
  patientId: string;
  /** Undefined for a typed consultation that was never saved. */
  consultationId?: string;
}

const getDraftName = ({ consultationId = 'new' }: DraftTarget) => `consultation-${consultationId}`;

/** Null when `texts` equal `baseTexts`. */
export function buildConsultationDraft(
  baseTexts: ConsultationTexts,
  texts: ConsultationTexts,
): ConsultationDraft | null {
  const fields = (['summary', 'transcript'] as const).filter(
    field => texts[field] !== baseTexts[field],
  );
  const pickFields = (source: ConsultationTexts) =>
    Object.fromEntries(fields.map(field => [field, source[field]]));
  return fields.length > 0
    ? { changes: pickFields(texts), baseValues: pickFields(baseTexts) }
    : null;
}

export async function readConsultationDraft(
  store: EncryptedStore,
  target: DraftTarget,
): Promise<ConsultationDraft | null> {
  return (
    (await readDraft<ConsultationDraft>(store, target.patientId, getDraftName(target))) ?? null
  );
}

/** Null removes the draft. */
export function storeConsultationDraft(
  store: EncryptedStore,
  target: DraftTarget,
  draft: ConsultationDraft | null,
): Promise<void> {
  return draft
    ? writeDraft(store, target.patientId, getDraftName(target), draft)
    : removeDraft(store, target.patientId, getDraftName(target));
}
