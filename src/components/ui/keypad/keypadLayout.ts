import { EIGHTH_GLYPHS, type EighthGlyph } from '../../../utils/units/eighthGlyphs';
import { type FieldKind, isLengthKind, isSignedKind } from '../../../utils/units/fieldKind';
import type { KeypadKey } from '../../../utils/units/keypadKeys';
import type { UnitSystem } from '../../../utils/units/unitSystem';
import { TOUCH_TARGET_SIZE } from '../theme';

/** A text-editing key or a command for the form. */
export type KeypadButtonId = KeypadKey | 'next' | 'ok' | 'hide';

/** `span` counts columns for a cell in a row, and rows for a cell in a column. */
export interface KeypadCell {
  id: KeypadButtonId;
  span: number;
}

export interface KeypadLayout {
  /** Empty unless the field takes an imperial length. */
  fractionRow: EighthGlyph[];
  /** Four rows of three columns. The digits 1 to 9 are in the same position for every kind. */
  digitRows: KeypadCell[][];
  /** Two columns of four rows, to the right of the digits. */
  functionColumns: KeypadCell[][];
}

interface KeypadLayoutOptions {
  kind: FieldKind;
  unitSystem: UnitSystem;
  isLastField: boolean;
  /** The width available to the keys, in points. */
  widthPt: number;
}

export function getKeypadLayout(options: KeypadLayoutOptions): KeypadLayout {
  const { kind, unitSystem, isLastField, widthPt } = options;
  const submitId = isLastField ? 'ok' : 'next';
  const digitRows = [
    createCells('7', '8', '9'),
    createCells('4', '5', '6'),
    createCells('1', '2', '3'),
    getZeroRow(kind),
  ];

  if (!isLengthKind(kind)) {
    const functionColumns = [
      createDoubleCells('clear', 'hide'),
      createDoubleCells('delete', submitId),
    ];
    return { fractionRow: [], digitRows, functionColumns };
  }

  const editColumn = [...createCells('delete', '+'), ...createDoubleCells(submitId)];
  if (unitSystem === 'metric') {
    const unitCells = kind === 'sectionLength' ? createCells('cm', 'mm') : createCells('m', 'cm');
    const unitColumn = [...unitCells, ...createCells('clear', 'hide')];
    return { fractionRow: [], digitRows, functionColumns: [unitColumn, editColumn] };
  }

  const unitColumn = createCells('ft', 'in', 'clear', 'hide');
  if (widthPt >= EIGHTH_GLYPHS.length * TOUCH_TARGET_SIZE) {
    const fractionRow = [...EIGHTH_GLYPHS];
    return { fractionRow, digitRows, functionColumns: [unitColumn, editColumn] };
  }
  // Seven touch targets do not fit in `widthPt`, so ⅞ wraps under ¾ and Next gives up one row.
  return {
    fractionRow: EIGHTH_GLYPHS.filter((glyph) => glyph !== '⅞'),
    digitRows,
    functionColumns: [unitColumn, createCells('⅞', 'delete', '+', submitId)],
  };
}

function getZeroRow(kind: FieldKind): KeypadCell[] {
  if (kind === 'count') {
    return [...createDoubleCells('0'), ...createCells('00')];
  }
  return createCells('.', '0', isSignedKind(kind) ? 'sign' : '00');
}

function createCells(...ids: KeypadButtonId[]): KeypadCell[] {
  return ids.map((id) => ({ id, span: 1 }));
}

function createDoubleCells(...ids: KeypadButtonId[]): KeypadCell[] {
  return ids.map((id) => ({ id, span: 2 }));
}
