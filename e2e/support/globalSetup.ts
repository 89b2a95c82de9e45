import { join } from 'node:path';
import { startTemporaryBackend } from '../../dev/stack/backend';
import { startBuiltPreview } from '../../dev/stack/preview';

/** Starts the real server, worker, Redis and mail inbox, and the preview, for the whole run. */
export default async function startStack() {
  const backend = await startTemporaryBackend();
  const preview = await startBuiltPreview(backend.apiUrl, join(backend.dataDirectory, 'preview'));
  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_INBOX_URL = backend.inboxUrl;
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_DATA_DIRECTORY = backend.dataDirectory;
  return async () => {
    await preview.stop();
    await backend.stop();
  };
}
