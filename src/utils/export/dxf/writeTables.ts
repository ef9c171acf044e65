import type { Bounds } from '../../geometry/bounds';
import { writeGroup, writeInteger, writePoint, writeReal, writeRecord } from './groups';
import type { DxfLayer } from './layers';

/** Narrows Arial to the width of the condensed font that labels are measured in. */
export const TEXT_WIDTH_FACTOR = 0.8;

/** The only pattern alignment that DXF defines: the character code of "A". */
const PATTERN_ALIGNMENT = 65;

/** In feet. A negative length is a gap. */
const DASH_PATTERNS: Record<DxfLayer['lineType'], number[]> = {
  CONTINUOUS: [],
  DASHED: [0.4, -0.2],
};

const VIEW_ASPECT_RATIO = 1.5;
const VIEW_MARGIN_FACTOR = 1.1;

function writeEntry(type: string, name: string, groups: string[]): string {
  return writeRecord(type, [writeGroup('name', name), writeInteger('flags', 0), ...groups]);
}

function writeTable(type: string, entries: string[]): string {
  const header = [writeGroup('name', type), writeInteger('entryCount', entries.length)];
  return writeRecord('TABLE', header) + entries.join('') + writeRecord('ENDTAB');
}

/** The view in which the file opens. */
function writeViewport({ minX, minY, maxX, maxY }: Bounds): string {
  const heightFt = Math.max(maxY - minY, (maxX - minX) / VIEW_ASPECT_RATIO);
  return writeEntry('VPORT', '*ACTIVE', [
    writePoint('point', { x: 0, y: 0 }),
    writePoint('secondPoint', { x: 1, y: 1 }),
    writePoint('viewCenter', { x: (minX + maxX) / 2, y: (minY + maxY) / 2 }),
    writeReal('height', heightFt * VIEW_MARGIN_FACTOR),
    writeReal('aspectRatio', VIEW_ASPECT_RATIO),
  ]);
}

function writeLineType([name, dashLengthsFt]: [string, number[]]): string {
  const patternLengthFt = dashLengthsFt.reduce((sum, lengthFt) => sum + Math.abs(lengthFt), 0);
  return writeEntry('LTYPE', name, [
    writeGroup('description', name),
    writeInteger('patternAlignment', PATTERN_ALIGNMENT),
    writeInteger('dashCount', dashLengthsFt.length),
    writeReal('patternLength', patternLengthFt),
    ...dashLengthsFt.map((lengthFt) => writeReal('dashLength', lengthFt)),
  ]);
}

function writeLayer({ name, color, lineType }: DxfLayer): string {
  return writeEntry('LAYER', name, [
    writeInteger('color', color),
    writeGroup('lineType', lineType),
  ]);
}

function writeTextStyle(): string {
  return writeEntry('STYLE', 'STANDARD', [
    writeReal('height', 0),
    writeReal('widthFactor', TEXT_WIDTH_FACTOR),
    writeGroup('fontFile', 'arial.ttf'),
  ]);
}

export function writeTables(layers: readonly DxfLayer[], extents: Bounds): string[] {
  return [
    writeTable('VPORT', [writeViewport(extents)]),
    writeTable('LTYPE', Object.entries(DASH_PATTERNS).map(writeLineType)),
    writeTable('LAYER', layers.map(writeLayer)),
    writeTable('STYLE', [writeTextStyle()]),
  ];
}
