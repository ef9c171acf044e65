import type { Job } from '../../api/generated/types.gen';
import type { Budget } from '../../budget/calculateBudget';
import { describeBudgetTotal } from '../../budget/describeBudget';
import type { PageItem } from '../../drawing/sheet/page';
import { createText } from '../../drawing/sheet/pageItems';
import { sumBy } from '../../takeoff/arithmetic';
import type { Takeoff } from '../../takeoff/takeoff';
import type { ExportContext } from '../exportContext';
import {
  CONTENT_LEFT_PT,
  CONTENT_WIDTH_PT,
  createBoxPath,
  createFill,
  createStroke,
  TEXT_STYLES,
  wrapParagraphs,
  type Block,
  type TextStyle,
} from './reportLayout';

interface SummaryFigure {
  label: string;
  value: string;
}

const LINE_HEIGHT_EM = 1.25;
const SUMMARY_HEIGHT_PT = 52;
const SUMMARY_MARGIN_PT = 12;
const FIGURE_PADDING_PT = 12;
const MAX_FIGURE_FONT_SIZE_PT = 20;
const KICKER_STYLE: TextStyle = { fontSizePt: 10, font: 'bold', ink: 'rebar' };

function listFigures(takeoff: Takeoff, budget: Budget, context: ExportContext): SummaryFigure[] {
  const { translate, formatter } = context;
  const weightLb = sumBy(takeoff.rebar, (rebar) => rebar.weightLb);
  const isPartial = budget.totalCents !== null && budget.unpricedCount > 0;
  return [
    {
      label: translate('results.order.title'),
      value: formatter.formatOrderedVolume(takeoff.orderedYd).text,
    },
    { label: translate('report.summary.trucks'), value: formatter.formatCount(takeoff.truckCount) },
    {
      label: translate('report.summary.rebar'),
      value: weightLb > 0 ? formatter.formatWeight(weightLb).text : translate('common.none'),
    },
    {
      label: translate(isPartial ? 'report.summary.partialBudget' : 'budget.title'),
      value: describeBudgetTotal(budget, translate).amount,
    },
  ];
}

function drawSummary(figures: SummaryFigure[], topPt: number, context: ExportContext): PageItem[] {
  const cellWidthPt = CONTENT_WIDTH_PT / figures.length;
  const widestEm = Math.max(...figures.map(({ value }) => context.measureText(value, 1)));
  const fittingSizePt = (cellWidthPt - 2 * FIGURE_PADDING_PT) / widestEm;
  const fontSizePt = Math.min(MAX_FIGURE_FONT_SIZE_PT, Math.floor(fittingSizePt));
  const box = createBoxPath(CONTENT_LEFT_PT, topPt, CONTENT_WIDTH_PT, SUMMARY_HEIGHT_PT);
  return [
    createFill(box, 'concrete'),
    ...figures.flatMap(({ label, value }, index) => {
      const leftPt = CONTENT_LEFT_PT + index * cellWidthPt;
      const x = leftPt + FIGURE_PADDING_PT;
      return [
        createStroke(`M${leftPt} ${topPt}v${SUMMARY_HEIGHT_PT}`, 'paper', 2),
        createText(label.toUpperCase(), { x, y: topPt + 16 }, TEXT_STYLES.label),
        createText(value, { x, y: topPt + 40 }, { ...TEXT_STYLES.title, fontSizePt }),
      ];
    }),
  ];
}

/** The job's name, customer and address, above the figures that a reader looks for first. */
export function createJobHeader(
  job: Job,
  takeoff: Takeoff,
  budget: Budget,
  context: ExportContext,
): Block {
  const subtitle = [job.customerName, job.address || job.placeLabel].filter(Boolean).join(' · ');
  const paragraphs = [
    { text: context.translate('report.title').toUpperCase(), style: KICKER_STYLE },
    { text: job.name, style: TEXT_STYLES.title },
    { text: subtitle, style: { ...TEXT_STYLES.muted, fontSizePt: 11 } },
  ];
  const lines = wrapParagraphs(paragraphs, CONTENT_WIDTH_PT, context);
  const textHeightPt = sumBy(lines, ({ style }) => style.fontSizePt * LINE_HEIGHT_EM);

  return {
    heightPt: textHeightPt + SUMMARY_HEIGHT_PT + 2 * SUMMARY_MARGIN_PT,
    draw: (topPt) => {
      let lineTopPt = topPt;
      const texts = lines.map(({ text, style }) => {
        const y = lineTopPt + style.fontSizePt;
        lineTopPt += style.fontSizePt * LINE_HEIGHT_EM;
        return createText(text, { x: CONTENT_LEFT_PT, y }, style);
      });
      const figures = listFigures(takeoff, budget, context);
      return [...texts, ...drawSummary(figures, lineTopPt + SUMMARY_MARGIN_PT, context)];
    },
  };
}
