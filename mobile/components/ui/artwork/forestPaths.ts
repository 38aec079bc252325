export const FOREST_WIDTH = 1200;
export const FOREST_HEIGHT = 220;

const BRANCH_TIER_COUNT = 9;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

type TreeRow = { spacing: number; minHeight: number; maxHeight: number; widthRatio: number };

/** From the farthest row to the nearest. */
const TREE_ROWS: TreeRow[] = [
  { spacing: 19, minHeight: 180, maxHeight: 218, widthRatio: 0.3 },
  { spacing: 31, minHeight: 145, maxHeight: 200, widthRatio: 0.34 },
  { spacing: 47, minHeight: 120, maxHeight: 195, widthRatio: 0.38 },
  { spacing: 61, minHeight: 80, maxHeight: 175, widthRatio: 0.44 },
];

/** Returns a repeatable, evenly distributed value from 0 to 1 for an irrational `step`. */
function getVariation(index: number, step: number): number {
  return (index * step) % 1;
}

function createSprucePath(centerX: number, height: number, width: number): string {
  const topY = FOREST_HEIGHT - height;
  const tierHeight = height / BRANCH_TIER_COUNT;
  const edge = Array.from({ length: BRANCH_TIER_COUNT }, (_, index) => {
    const x = ((width / 2) * (index + 1.4)) / BRANCH_TIER_COUNT;
    const y = topY + tierHeight * (index + 1);
    return [
      { x, y: y + tierHeight * 0.15 },
      { x: x * 0.55, y },
    ];
  }).flat();
  const createSide = (sign: number): string[] =>
    edge.map(({ x, y }) => `L${(centerX + sign * x).toFixed(1)} ${y.toFixed(1)}`);
  return [
    `M${centerX.toFixed(1)} ${topY.toFixed(1)}`,
    ...createSide(1),
    ...createSide(-1).reverse(),
    'Z',
  ].join('');
}

function createRowPath({ spacing, minHeight, maxHeight, widthRatio }: TreeRow): string {
  return Array.from({ length: Math.ceil(FOREST_WIDTH / spacing) + 1 }, (_, index) => {
    const centerX = (index - getVariation(index + spacing, Math.SQRT2) * 0.6) * spacing;
    const height =
      minHeight + (maxHeight - minHeight) * getVariation(index + spacing, GOLDEN_RATIO);
    return createSprucePath(centerX, height, height * widthRatio);
  }).join('');
}

/** One SVG path for each row of trees, farthest first. */
export const FOREST_PATHS = TREE_ROWS.map(createRowPath);
