import { registerBackend } from './support/backend';
import { runSimulation } from './support/simulation';

const getBackend = registerBackend();

test.each([11, 2027])('three phones converge through faults with seed %i', async seed => {
  const result = await runSimulation({ apiUrl: getBackend().apiUrl, seed, operationCount: 300 });
  expect(result.violations).toEqual([]);
  expect(result.appliedCount).toBeGreaterThan(100);
  expect(result.failedCount).toBeGreaterThan(0);
});
