import type { Point } from '../../geometry/point';

/** The group codes of the DXF R12 reference. A point's y code is its x code plus 10. */
const GROUP_CODE = {
  recordType: 0,
  text: 1,
  name: 2,
  description: 3,
  fontFile: 3,
  lineType: 6,
  layer: 8,
  variable: 9,
  point: 10,
  secondPoint: 11,
  viewCenter: 12,
  radius: 40,
  height: 40,
  patternLength: 40,
  widthFactor: 41,
  aspectRatio: 41,
  bulge: 42,
  dashLength: 49,
  rotation: 50,
  color: 62,
  hasVertices: 66,
  flags: 70,
  integer: 70,
  entryCount: 70,
  horizontalAlignment: 72,
  patternAlignment: 72,
  verticalAlignment: 73,
  dashCount: 73,
} as const;

export type GroupName = keyof typeof GROUP_CODE;

const Y_CODE_OFFSET = 10;
const DECIMAL_COUNT = 8;

/** `value` must be ASCII without line breaks. */
export function writeGroup(name: GroupName, value: string): string {
  return `${GROUP_CODE[name]}\r\n${value}\r\n`;
}

export function writeInteger(name: GroupName, value: number): string {
  return writeGroup(name, String(value));
}

export function writeReal(name: GroupName, value: number): string {
  return writeGroup(name, value.toFixed(DECIMAL_COUNT));
}

export function writePoint(name: GroupName, { x, y }: Point): string {
  const yCode = GROUP_CODE[name] + Y_CODE_OFFSET;
  return `${writeReal(name, x)}${yCode}\r\n${y.toFixed(DECIMAL_COUNT)}\r\n`;
}

export function writeRecord(type: string, groups: readonly string[] = []): string {
  return writeGroup('recordType', type) + groups.join('');
}
