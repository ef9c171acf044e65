import type { Job } from '../../api/generated/types.gen';
import { createText } from '../../drawing/sheet/pageItems';
import { wrapText } from '../../drawing/sheet/textLayout';
import type { Takeoff } from '../../takeoff/takeoff';
import type { ExportContext } from '../exportContext';
import {
  CONTENT_LEFT_PT,
  CONTENT_WIDTH_PT,
  TEXT_STYLES,
  type Block,
  type Section,
} from './reportLayout';

const NOTE_STYLE = { ...TEXT_STYLES.body, fontSizePt: 9 };
const LINE_HEIGHT_PT = 13;
const BASELINE_PT = 11;
const INDENT_PT = 23;

function createNote(text: string, noteNumber: number, { measureText }: ExportContext): Block {
  const maxWidthPt = CONTENT_WIDTH_PT - INDENT_PT;
  const lines = wrapText(text, { fontSizePt: NOTE_STYLE.fontSizePt, maxWidthPt, measureText });
  const x = CONTENT_LEFT_PT + INDENT_PT;
  return {
    heightPt: lines.length * LINE_HEIGHT_PT,
    draw: (topPt) => {
      const y = topPt + BASELINE_PT;
      return [
        createText(`${noteNumber}.`, { x: x - 10, y }, { ...NOTE_STYLE, anchor: 'end' }),
        ...lines.map((line, index) =>
          createText(line, { x, y: y + index * LINE_HEIGHT_PT }, NOTE_STYLE),
        ),
      ];
    },
  };
}

export function createNotesSection(job: Job, takeoff: Takeoff, context: ExportContext): Section {
  const { translate } = context;
  const notes: string[] = [
    translate('results.disclaimer'),
    translate('report.notes.notEngineered'),
    translate('report.notes.rounding'),
  ];
  if (takeoff.rebar.length > 0) {
    notes.push(translate('report.notes.grade', { grade: job.rebarGrade }));
  }
  return {
    title: translate('report.notes.title'),
    rows: notes.map((text, index) => createNote(text, index + 1, context)),
  };
}
