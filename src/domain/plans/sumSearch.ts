interface PartialSum {
  total: number;
  /** The index chosen in the last list, and the choices before it. */
  choice: { index: number; previous: PartialSum } | null;
}

function listChosenIndexes({ choice }: PartialSum): number[] {
  return choice ? [...listChosenIndexes(choice.previous), choice.index] : [];
}

/**
 * Chooses one index per list of non-negative values so that the values sum to `target` within
 * `tolerance`, or returns null when no choice does.
 *
 * Only the lowest and highest partial sum of each interval of width `tolerance` are kept. Every
 * dropped sum lies between two kept ones that are at most `tolerance` apart, so no solvable input
 * is missed (the trimming of the subset-sum approximation scheme).
 */
export function findIndexesWithSum(
  valueLists: readonly (readonly number[])[],
  target: number,
  tolerance: number,
): number[] | null {
  const sumExtremes = (select: typeof Math.min) =>
    valueLists.reduce((sum, values) => sum + select(...values), 0);
  if (target + tolerance < sumExtremes(Math.min) || target - tolerance > sumExtremes(Math.max)) {
    return null;
  }
  let sums: PartialSum[] = [{ total: 0, choice: null }];
  for (const values of valueLists) {
    const extremes = new Map<number, [lowest: PartialSum, highest: PartialSum]>();
    for (const previous of sums) {
      values.forEach((value, index) => {
        const sum = { total: previous.total + value, choice: { index, previous } };
        if (sum.total <= target + 2 * tolerance) {
          const interval = Math.floor(sum.total / tolerance);
          const [lowest, highest] = extremes.get(interval) ?? [sum, sum];
          extremes.set(interval, [
            sum.total < lowest.total ? sum : lowest,
            sum.total > highest.total ? sum : highest,
          ]);
        }
      });
    }
    sums = [...extremes.values()].flat();
  }
  const getError = (sum: PartialSum) => Math.abs(sum.total - target);
  const [closest] = sums.sort((left, right) => getError(left) - getError(right));
  return closest && getError(closest) <= tolerance ? listChosenIndexes(closest) : null;
}
