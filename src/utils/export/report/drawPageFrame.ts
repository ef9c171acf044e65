import { truncateText, wrapText } from '../../drawing/sheet/textLayout';
import type { PageItem } from '../../drawing/sheet/page';
import { createText } from '../../drawing/sheet/pageItems';
import type { SheetTitleBlock } from '../../drawing/sheet/sheetOptions';
import type { ExportContext } from '../exportContext';
import {
  BORDER_MARGIN_PT,
  createBoxPath,
  createStroke,
  FOOTER_TOP_PT,
  PAGE_HEIGHT_PT,
  PAGE_WIDTH_PT,
  TEXT_STYLES,
  type StyledText,
  type TextStyle,
} from './reportLayout';

export interface PageFrame {
  titleBlock: SheetTitleBlock;
  jobName: string;
  dateText: string;
  pageNumber: number;
  pageCount: number;
}

const BORDER_WIDTH_PT = PAGE_WIDTH_PT - 2 * BORDER_MARGIN_PT;
const BORDER_HEIGHT_PT = PAGE_HEIGHT_PT - 2 * BORDER_MARGIN_PT;
const FOOTER_HEIGHT_PT = PAGE_HEIGHT_PT - BORDER_MARGIN_PT - FOOTER_TOP_PT;
const COMPANY_WIDTH_PT = 210;
const PADDING_PT = 7;
const LOGO_SIZE_PT = FOOTER_HEIGHT_PT - 2 * PADDING_PT;
const LINE_HEIGHT_PT = 12.5;
const BASELINE_PT = 10;
const COMPANY_STYLE: TextStyle = { ...TEXT_STYLES.heading, fontSizePt: 11 };
const VALUE_STYLE: TextStyle = { ...TEXT_STYLES.heading, fontSizePt: 10 };

function drawCompany({ titleBlock }: PageFrame, context: ExportContext): PageItem[] {
  const { translate, measureText } = context;
  const { company, licenseNumber, hasLogo } = titleBlock;
  const logoLeftPt = BORDER_MARGIN_PT + PADDING_PT;
  const x = hasLogo ? logoLeftPt + LOGO_SIZE_PT + PADDING_PT : logoLeftPt + PADDING_PT;
  const maxWidthPt = BORDER_MARGIN_PT + COMPANY_WIDTH_PT - PADDING_PT - x;

  const nameConstraint = { fontSizePt: COMPANY_STYLE.fontSizePt, maxWidthPt, measureText };
  const nameLines = wrapText(company || translate('report.title'), nameConstraint, 2);
  const lines: StyledText[] = nameLines.map((text) => ({ text, style: COMPANY_STYLE }));
  if (licenseNumber) {
    const style = TEXT_STYLES.detail;
    const license = translate('report.footer.license', { licenseNumber });
    const constraint = { ...nameConstraint, fontSizePt: style.fontSizePt };
    lines.push({ text: truncateText(license, constraint), style });
  }

  const topPt = FOOTER_TOP_PT + (FOOTER_HEIGHT_PT - lines.length * LINE_HEIGHT_PT) / 2;
  const items: PageItem[] = lines.map(({ text, style }, index) =>
    createText(text, { x, y: topPt + BASELINE_PT + index * LINE_HEIGHT_PT }, style),
  );
  if (hasLogo) {
    const size = { widthPt: LOGO_SIZE_PT, heightPt: LOGO_SIZE_PT };
    items.push({ type: 'logo', x: logoLeftPt, y: FOOTER_TOP_PT + PADDING_PT, ...size });
  }
  return items;
}

function drawFields(frame: PageFrame, { translate, measureText }: ExportContext): PageItem[] {
  const { titleBlock, jobName, dateText, pageNumber, pageCount } = frame;
  const pageText = translate('report.footer.pageNumber', { pageNumber, pageCount });
  const fields = [
    { label: translate('report.footer.job'), value: jobName, widthPt: 128 },
    { label: translate('report.footer.preparedBy'), value: titleBlock.drawnBy, widthPt: 88 },
    { label: translate('report.footer.date'), value: dateText, widthPt: 72 },
    { label: translate('report.footer.page'), value: pageText, widthPt: 60 },
  ];
  let leftPt = BORDER_MARGIN_PT + COMPANY_WIDTH_PT;
  return fields.flatMap(({ label, value, widthPt }) => {
    const x = leftPt + PADDING_PT;
    const divider = createStroke(`M${leftPt} ${FOOTER_TOP_PT}v${FOOTER_HEIGHT_PT}`, 'line', 0.9);
    const maxWidthPt = widthPt - 2 * PADDING_PT;
    const line = truncateText(value, {
      fontSizePt: VALUE_STYLE.fontSizePt,
      maxWidthPt,
      measureText,
    });
    leftPt += widthPt;
    return [
      divider,
      createText(label.toUpperCase(), { x, y: FOOTER_TOP_PT + 14 }, TEXT_STYLES.label),
      createText(line, { x, y: FOOTER_TOP_PT + 32 }, VALUE_STYLE),
    ];
  });
}

/** The border, and the title block along the bottom of every page. */
export function drawPageFrame(frame: PageFrame, context: ExportContext): PageItem[] {
  const marginPt = BORDER_MARGIN_PT;
  return [
    createStroke(createBoxPath(marginPt, marginPt, BORDER_WIDTH_PT, BORDER_HEIGHT_PT), 'line', 1.8),
    createStroke(`M${marginPt} ${FOOTER_TOP_PT}h${BORDER_WIDTH_PT}`, 'line', 0.9),
    ...drawCompany(frame, context),
    ...drawFields(frame, context),
  ];
}
