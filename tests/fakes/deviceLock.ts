import type { PromptResult } from '../../src/adapters/deviceLock';

/** A test sets `promptResult` and `elapsedTime`, and reads `promptCount`. */
export function createFakeDeviceLock() {
  const deviceLock = {
    promptResult: 'success' as PromptResult,
    promptCount: 0,
    elapsedTime: 0,
    async authenticateOwner(): Promise<PromptResult> {
      deviceLock.promptCount += 1;
      return deviceLock.promptResult;
    },
    getUptimeMilliseconds: (): number => deviceLock.elapsedTime,
  };
  return deviceLock;
}
