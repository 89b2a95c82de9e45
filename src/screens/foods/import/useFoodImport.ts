import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../../adapters/filePicker';
import { useAdapters } from '../../../context/AdaptersContext';
import { useFormatter } from '../../../context/FormatterContext';
import { useSyncClient, useWorkspace } from '../../../context/SessionContext';
import { describeError, useAction } from '../../../hooks/useAction';
import { ApiError } from '../../../services/apiError';
import {
  importFoods,
  previewFoodImport,
  type ColumnMapping,
  type FoodImportPreview,
  type FoodImportResult,
} from '../../../services/foodImport.service';
import { LIMITS } from '../../../types/generated/limits';

const { sizeBytes: sizeLimits, rowCount: rowLimits } = LIMITS.FoodImportPreview;
const FILE_ERROR_CODES = [
  'too_large',
  'too_many_rows',
  'workbook_too_large',
  'unreadable_file',
  'no_table',
] as const;

type Request =
  | { kind: 'preview'; file: PickedFile; mapping?: ColumnMapping }
  | { kind: 'import'; file: PickedFile; mapping: ColumnMapping };

interface ImportFailure {
  message: string;
  /** Absent when the file itself is the cause. */
  retry?(): void;
}

/** The interpolation values of every text that states the limits. */
export function useImportLimits() {
  const { formatNumber } = useFormatter();
  return { megabytes: sizeLimits.maximum / 1024 ** 2, rows: formatNumber(rowLimits.maximum) };
}

export function useFoodImport() {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const { api } = useWorkspace();
  const sync = useSyncClient();
  const limits = useImportLimits();
  const [review, setReview] = useState<{ file: PickedFile; preview: FoodImportPreview }>();
  const [result, setResult] = useState<FoodImportResult>();
  const [failure, setFailure] = useState<ImportFailure>();

  async function sendRequest(request: Request): Promise<void> {
    const { kind, file, mapping } = request;
    if (kind === 'preview') {
      setReview({ file, preview: await previewFoodImport(api, file, mapping) });
    } else {
      setResult(await importFoods(api, file, mapping));
      sync.loop.scheduleSync();
    }
  }

  const upload = useAction(async (request: Request): Promise<void> => {
    setFailure(undefined);
    try {
      await sendRequest(request);
    } catch (error) {
      const code = FILE_ERROR_CODES.find(item => error instanceof ApiError && error.code === item);
      setFailure(
        code
          ? { message: t(`foodImport.errors.${code}`, limits) }
          : { message: describeError(t, error), retry: () => void upload.run(request) },
      );
    }
  });

  const picking = useAction(async () => {
    const file = await filePicker.pickSpreadsheet();
    if (!file) {
      return;
    }
    setReview(undefined);
    if ((file.sizeBytes ?? 0) > sizeLimits.maximum) {
      setFailure({ message: t('foodImport.errors.too_large', limits) });
    } else {
      await upload.run({ kind: 'preview', file });
    }
  });

  return {
    review,
    result,
    failure,
    isUploading: upload.isRunning,
    pickFile: () => void picking.run(),
    updateMapping(changes: Partial<ColumnMapping>) {
      if (review) {
        const mapping = { ...review.preview.mapping, ...changes };
        void upload.run({ kind: 'preview', file: review.file, mapping });
      }
    },
    confirmImport() {
      if (review) {
        void upload.run({ kind: 'import', file: review.file, mapping: review.preview.mapping });
      }
    },
  };
}
