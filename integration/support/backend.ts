import { startTemporaryBackend, type Backend } from '../../dev/stack/backend';

/** Runs the real API and Redis for the calling test file. */
export function registerBackend(): () => Backend {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startTemporaryBackend({ serviceNames: ['redis', 'api'] });
  });
  afterAll(() => backend.stop());
  return () => backend;
}
