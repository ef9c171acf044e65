import type { PageItem } from '../../drawing/sheet/page';
import { createCircle, createText } from '../../drawing/sheet/pageItems';
import { sumBy } from '../../takeoff/arithmetic';
import type { TextContext } from '../exportContext';
import {
  CONTENT_BOTTOM_PT,
  CONTENT_LEFT_PT,
  CONTENT_RIGHT_PT,
  CONTENT_TOP_PT,
  createStroke,
  TEXT_STYLES,
  type Block,
  type Section,
} from './reportLayout';

const HEADING_HEIGHT_PT = 26;
const BUBBLE_RADIUS_PT = 9;
const SECTION_GAP_PT = 12;
/** A shorter section moves to the next page whole. */
const MAX_UNSPLIT_HEIGHT_PT = 240;
/** The fewest rows on each side of a page break, so that no total stands alone. */
const MIN_ROW_COUNT = 3;

/** A numbered bubble with an underlined title, like a view title on a plan sheet. */
function createHeading(sectionNumber: number, title: string): Block {
  const centerPt = CONTENT_LEFT_PT + BUBBLE_RADIUS_PT;
  const rightPt = centerPt + BUBBLE_RADIUS_PT;
  const numberStyle = { ...TEXT_STYLES.heading, fontSizePt: 10 };
  return {
    heightPt: HEADING_HEIGHT_PT,
    draw: (topPt) => {
      const y = topPt + 16;
      return [
        createCircle({ x: centerPt, y }, BUBBLE_RADIUS_PT),
        createStroke(`M${rightPt} ${y}H${CONTENT_RIGHT_PT}`, 'line', 0.9),
        createText(
          String(sectionNumber),
          { x: centerPt, y: y + 3.5 },
          { ...numberStyle, anchor: 'middle' },
        ),
        createText(title.toUpperCase(), { x: rightPt + 5, y: y - 4 }, TEXT_STYLES.heading),
      ];
    },
  };
}

function sumHeightsPt(blocks: readonly Block[]): number {
  return sumBy(blocks, ({ heightPt }) => heightPt);
}

/** Returns the items of each page. A section that spans pages repeats its heading and header. */
export function paginateSections(
  opening: Block,
  sections: readonly Section[],
  { translate }: TextContext,
): PageItem[][] {
  let items: PageItem[] = [];
  let topPt = CONTENT_TOP_PT;
  const pages = [items];

  function addBlock(block: Block): void {
    items.push(...block.draw(topPt));
    topPt += block.heightPt;
  }

  function hasRoomFor(blocks: readonly Block[]): boolean {
    return topPt + sumHeightsPt(blocks) <= CONTENT_BOTTOM_PT;
  }

  function startPage(): void {
    items = [];
    topPt = CONTENT_TOP_PT;
    pages.push(items);
  }

  function addSection({ title, header, rows }: Section, sectionNumber: number): void {
    const headers = header ? [header] : [];
    const lead = [createHeading(sectionNumber, title), ...headers];
    const isSplittable = sumHeightsPt([...lead, ...rows]) > MAX_UNSPLIT_HEIGHT_PT;
    const leadingRows = isSplittable ? rows.slice(0, MIN_ROW_COUNT) : rows;
    if (!hasRoomFor([...lead, ...leadingRows])) startPage();
    lead.forEach(addBlock);
    rows.forEach((row, index) => {
      const startsLastRows = index === rows.length - MIN_ROW_COUNT;
      if (!hasRoomFor(startsLastRows ? rows.slice(index) : [row])) {
        startPage();
        addBlock(createHeading(sectionNumber, translate('report.continued', { title })));
        headers.forEach(addBlock);
      }
      addBlock(row);
    });
    topPt += SECTION_GAP_PT;
  }

  addBlock(opening);
  sections.forEach((section, index) => addSection(section, index + 1));
  return pages;
}
