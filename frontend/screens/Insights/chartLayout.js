// Chart geometry, shared by the screen and the PDF report.
import { area, curveMonotoneX, line } from 'd3-shape';
import { formatDate } from '../../components/dateFormats';

export const PLOT_LEFT = 30;
const PLOT_TOP = 10;
const AXIS_HEIGHT = 24;
const MAX_BAR_WIDTH = 36;
const MAX_GRID_LINE_COUNT = 4;
const MIN_AXIS_HOURS = 2;
const MIN_SEGMENT_HEIGHT = 3;
const SEGMENT_GAP = 2;
const MIN_MONTH_LABEL_WIDTH = 32;
const SEGMENT_FIELDS = {
  protected: 'minutesProtected',
  unprotected: 'minutesUnprotected',
  unscored: 'minutesUnscored',
};

export function getColumnIndex(x, width, columnCount) {
  return Math.floor(((x - PLOT_LEFT) * columnCount) / (width - PLOT_LEFT));
}

/** The last of `gridValues` is the top of the value axis. */
function buildFrame(periods, { width, height }, { gridValues, unitSuffix = '', labelPattern }) {
  const baseline = height - AXIS_HEIGHT;
  const columnWidth = (width - PLOT_LEFT) / periods.length;
  const getY = (value) => baseline - (value / gridValues.at(-1)) * (baseline - PLOT_TOP);
  return {
    width,
    height,
    baseline,
    columnWidth,
    labelY: height - 6,
    getY,
    gridYByLabel: Object.fromEntries(gridValues.map((value) => [`${value}${unitSuffix}`, getY(value)])),
    columns: periods.map(({ date }, index) => ({
      x: PLOT_LEFT + (index + 0.5) * columnWidth,
      label: formatDate(date, labelPattern),
    })),
  };
}

/** Returns the frame and the stacked `segments` (`{ kind, x, y, width, height, rx }`) of a week's `days`. */
export function buildWeekLayout(days, size) {
  const getHours = (day) => (day.minutesProtected + day.minutesUnprotected + day.minutesUnscored) / 60;
  const maxHours = Math.max(MIN_AXIS_HOURS, ...days.map(getHours));
  const gridStep = Math.ceil(maxHours / MAX_GRID_LINE_COUNT);
  const gridValues = Array.from(
    { length: Math.ceil(maxHours / gridStep) + 1 },
    (_, index) => index * gridStep,
  );
  const frame = buildFrame(days, size, { gridValues, unitSuffix: ' h', labelPattern: 'EEE' });
  const width = Math.min(MAX_BAR_WIDTH, frame.columnWidth * 0.62);
  const buildRectangle = (index, y, height) => ({
    x: frame.columns[index].x - width / 2,
    y,
    width,
    height,
    rx: Math.min(5, height / 2),
  });

  const segments = days.flatMap((day, index) => {
    let bottom = frame.baseline;
    return Object.entries(SEGMENT_FIELDS)
      .filter(([, field]) => day[field] > 0)
      .map(([kind, field]) => {
        const gap = bottom === frame.baseline ? 0 : SEGMENT_GAP;
        const height = Math.max(MIN_SEGMENT_HEIGHT, frame.baseline - frame.getY(day[field] / 60) - gap);
        bottom -= height + gap;
        return { kind, ...buildRectangle(index, bottom, height) };
      });
  });
  // A day without time gets a short placeholder, and a week without any gets full-height ones.
  const placeholderHeight = segments.length > 0 ? MIN_SEGMENT_HEIGHT : frame.baseline - PLOT_TOP;
  const placeholders = days.flatMap((day, index) =>
    getHours(day) === 0 ? [buildRectangle(index, frame.baseline - placeholderHeight, placeholderHeight)] : [],
  );
  return { ...frame, segments, placeholders };
}

/** Returns the frame, `points` and paths of the trend. A month without a score breaks the line. */
export function buildTrendLayout(months, size) {
  const hasRoomForNames = (size.width - PLOT_LEFT) / months.length >= MIN_MONTH_LABEL_WIDTH;
  const frame = buildFrame(months, size, {
    gridValues: [0, 50, 100],
    labelPattern: hasRoomForNames ? 'MMM' : 'MMMMM',
  });
  const getX = (_, index) => frame.columns[index].x;
  const getY = ({ score }) => frame.getY(score);
  const hasScore = ({ score }) => score !== null;
  const buildPath = (generator) => generator.defined(hasScore).curve(curveMonotoneX)(months) ?? '';
  return {
    ...frame,
    linePath: buildPath(line(getX, getY)),
    areaPath: buildPath(area(getX, frame.baseline, getY)),
    points: months.flatMap((month, index) =>
      hasScore(month) ? [{ index, cx: getX(month, index), cy: getY(month) }] : [],
    ),
  };
}
