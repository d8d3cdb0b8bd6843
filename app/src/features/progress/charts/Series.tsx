import { Circle, Polygon, Polyline, Rect } from 'react-native-svg';

export const DOT_RADIUS = 5;
const BAR_WIDTH_FRACTION = 0.7;
/** Keeps a small count visible next to a large one. */
const MIN_BAR_HEIGHT = 2;

interface Point {
  x: number;
  y: number;
}

interface SeriesProps {
  points: Point[];
  baselineY: number;
  slotWidth: number;
  color: string;
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function Stroke({ points, color }: Pick<SeriesProps, 'points' | 'color'>) {
  return (
    <Polyline
      points={formatPoints(points)}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}

export function AreaSeries({ points, baselineY, color }: SeriesProps) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const outline = [{ x: first.x, y: baselineY }, ...points, { x: last.x, y: baselineY }];
  return (
    <>
      <Polygon points={formatPoints(outline)} fill={color} fillOpacity={0.14} />
      <Stroke points={points} color={color} />
      <Circle cx={last.x} cy={last.y} r={DOT_RADIUS} fill={color} />
    </>
  );
}

export function DotSeries({ points, color }: SeriesProps) {
  return (
    <>
      {points.length > 1 && <Stroke points={points} color={color} />}
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={color} />
      ))}
    </>
  );
}

export function BarSeries({ points, baselineY, slotWidth, color }: SeriesProps) {
  const width = slotWidth * BAR_WIDTH_FRACTION;
  return points
    .filter(({ y }) => y < baselineY)
    .map(({ x, y }) => {
      const height = Math.max(MIN_BAR_HEIGHT, baselineY - y);
      return (
        <Rect
          key={x}
          x={x - width / 2}
          y={baselineY - height}
          width={width}
          height={height}
          rx={2}
          fill={color}
        />
      );
    });
}
