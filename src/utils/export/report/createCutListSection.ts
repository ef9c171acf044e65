import type { PageItem } from '../../drawing/sheet/page';
import { STICK_LENGTH_FT, sumOffcutsFt } from '../../takeoff/rebar/cutList';
import type { CuttingPattern, RebarTakeoff } from '../../takeoff/rebar/rebar';
import type { ExportContext } from '../exportContext';
import {
  createBoxPath,
  createFill,
  createStroke,
  TEXT_STYLES,
  type Block,
  type Section,
} from './reportLayout';
import {
  createTableHeader,
  createTableRow,
  createTotalRow,
  getColumnBox,
  type Column,
} from './table';

const STICK_COLUMN_INDEX = 1;
const STICK_TOP_PT = 6;
const STICK_HEIGHT_PT = 6;
const CUT_WIDTH_PT = 1.5;

/** A stick to scale: its pieces in the rebar color, a gap at each cut, and the offcut in gray. */
function drawStick({ pieces }: CuttingPattern, columns: Column[], topPt: number): PageItem[] {
  const { leftPt, widthPt } = getColumnBox(columns, STICK_COLUMN_INDEX);
  let usedWidthPt = 0;
  let cutsPath = '';
  for (const { lengthFt, count } of pieces) {
    for (let index = 0; index < count; index += 1) {
      usedWidthPt += (lengthFt / STICK_LENGTH_FT) * widthPt;
      cutsPath += `M${(leftPt + usedWidthPt).toFixed(2)} ${topPt - 1}v${STICK_HEIGHT_PT + 2}`;
    }
  }
  return [
    createFill(createBoxPath(leftPt, topPt, widthPt, STICK_HEIGHT_PT), 'rule'),
    createFill(createBoxPath(leftPt, topPt, usedWidthPt, STICK_HEIGHT_PT), 'rebar'),
    createStroke(cutsPath, 'paper', CUT_WIDTH_PT),
  ];
}

function createPatternRow(
  pattern: CuttingPattern,
  columns: Column[],
  context: ExportContext,
): Block {
  const { translate, formatter } = context;
  const { stickCount, pieces, offcutFt } = pattern;
  const cuts = pieces.map(({ count, lengthFt }) =>
    lengthFt === STICK_LENGTH_FT
      ? translate('cutList.uncut')
      : translate('cutList.pieces', { count, length: formatter.formatCompactLength(lengthFt) }),
  );
  const cells = [
    { text: formatter.formatCount(stickCount), style: TEXT_STYLES.strong },
    { text: '' },
    { text: cuts.join(', ') },
    {
      text: offcutFt > 0 ? formatter.formatCompactLength(offcutFt) : translate('common.none'),
      style: TEXT_STYLES.muted,
    },
  ];
  const { heightPt, draw } = createTableRow(columns, cells, context);
  return {
    heightPt,
    draw: (topPt) => [...draw(topPt), ...drawStick(pattern, columns, topPt + STICK_TOP_PT)],
  };
}

export function createCutListSection(rebar: RebarTakeoff, context: ExportContext): Section {
  const { translate, formatter } = context;
  const { barSize, cuttingPatterns, cutListStickCount, stickCount } = rebar;
  const totalKey = stickCount < cutListStickCount ? 'report.cutList.total' : 'report.total';
  const columns: Column[] = [
    { label: translate('report.cutList.sticks'), widthFraction: 0.08, anchor: 'start' },
    {
      label: translate('report.cutList.stick'),
      widthFraction: 0.42,
      anchor: 'start',
    },
    { label: translate('report.cutList.cuts'), widthFraction: 0.36, anchor: 'start' },
    { label: translate('report.cutList.offcut'), widthFraction: 0.14, anchor: 'end' },
  ];
  const totalCells = [
    { text: formatter.formatCount(cutListStickCount) },
    { text: translate(totalKey, { byLength: formatter.formatCount(stickCount) }) },
    { text: '' },
    { text: formatter.formatCompactLength(sumOffcutsFt(cuttingPatterns)) },
  ];
  return {
    title: translate('report.cutList.title', { barSize }),
    header: createTableHeader(columns),
    rows: [
      ...cuttingPatterns.map((pattern) => createPatternRow(pattern, columns, context)),
      createTotalRow(columns, totalCells, context),
    ],
  };
}
