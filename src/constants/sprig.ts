/** The rosemary mark as an SVG path. Its stem starts at (0, 0) and rises to y = -100. */
const STEM = 'M-0.9 0L-0.6 -84L0.6 -84L0.9 0Z';
const LEAF_PAIR_COUNT = 7;

function drawLeaf(baseY: number, length: number, angleDegrees: number): string {
  const angle = (angleDegrees * Math.PI) / 180;
  const tip = `${(length * Math.sin(angle)).toFixed(1)} ${(baseY - length * Math.cos(angle)).toFixed(1)}`;
  const arc = `A${length * 0.125} ${length / 2} ${angleDegrees} 0 1`;
  return `M0 ${baseY}${arc} ${tip}${arc} 0 ${baseY}Z`;
}

const leaves = Array.from({ length: LEAF_PAIR_COUNT }, (_, index) => {
  const baseY = -13 - index * 11;
  const length = 27 - index * 1.4;
  const angleDegrees = index === LEAF_PAIR_COUNT - 1 ? 17 : 46 - index * 2;
  return drawLeaf(baseY, length, -angleDegrees) + drawLeaf(baseY - 3, length, angleDegrees);
});

export const SPRIG_PATH = STEM + leaves.join('');
