import { scaleLinear } from 'd3-scale';

const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;
const VALUE_LABEL_HEIGHT = 18;

export const AXIS_LABEL_HEIGHT = 22;

interface BarBounds {
  centerX: number;
  columnWidth: number;
  top: number;
  bottom: number;
}

export interface LabeledValue {
  label: string;
  value: number;
}

interface LabeledBar extends LabeledValue {
  path: string;
  centerX: number;
  /** The text baselines of `value` and `label`. */
  valueY: number;
  labelY: number;
}

/** Returns the SVG path of a bar with a rounded top. A small value still gets a visible bar. */
export function createBarPath({ centerX, columnWidth, top, bottom }: BarBounds): string {
  const width = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const height = top < bottom ? Math.max(MIN_BAR_HEIGHT, bottom - top) : 0;
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, height);
  const corner = `a${radius},${radius} 0 0 1 ${radius}`;
  return [
    `M${centerX - width / 2},${bottom}`,
    `v${radius - height}`,
    `${corner},${-radius}`,
    `h${width - 2 * radius}`,
    `${corner},${radius}`,
    `V${bottom}Z`,
  ].join(' ');
}

/** Lays out bars that carry their values, for both the screen and the PDF. */
export function layOutLabeledBars(
  values: LabeledValue[],
  width: number,
  height: number,
): LabeledBar[] {
  const bottom = height - AXIS_LABEL_HEIGHT;
  const columnWidth = width / values.length;
  const scaleY = scaleLinear(
    [0, Math.max(1, ...values.map(({ value }) => value))],
    [bottom, VALUE_LABEL_HEIGHT],
  );
  return values.map(({ label, value }, index) => {
    const centerX = (index + 0.5) * columnWidth;
    const top = scaleY(value);
    const path = createBarPath({ centerX, columnWidth, top, bottom });
    return { label, value, path, centerX, valueY: top - 6, labelY: height - 4 };
  });
}
