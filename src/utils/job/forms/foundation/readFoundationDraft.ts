import type { FoundationParams } from '../../../api/generated/types.gen';
import { zWallThicknessIn } from '../../../api/generated/zod.gen';
import { getReversedIndex, isClockwisePath, reverseSegments } from '../../../geometry/wallOutline';
import { DEFAULT_FOUNDATION_PARAMS } from '../../defaults';
import type { IssuePath } from '../../validation/validationIssue';
import type { DraftOf } from '../elementDraft';
import { BAR_COUNT, OPTIONAL_SECTION_SIZE, SECTION_SIZE, SPACING } from '../fieldRules';
import { createFormReader, type FormReader } from '../formReader';
import { validateReading, type DraftReading } from '../readDraft';
import type { FoundationForm } from './foundationForm';
import { getInteriorFootingPath, getPopPath, OUTLINE_PATH } from './layoutPaths';
import { readLayout } from './readLayout';

/** The section's fields by their key in the params, which is also their target ID on the drawing. */
export const SECTION_FIELDS = {
  footingWidthIn: { path: 'section.footingWidth', rule: SECTION_SIZE },
  footingDepthIn: { path: 'section.footingDepth', rule: SECTION_SIZE },
  wallHeightIn: { path: 'section.wallHeight', rule: OPTIONAL_SECTION_SIZE },
  wallThicknessIn: {
    path: 'section.wallThickness',
    rule: { kind: 'sectionLength', range: zWallThicknessIn },
  },
  horizontalBarCount: { path: 'steel.horizontalBarCount', rule: BAR_COUNT },
  uprightSpacingIn: { path: 'steel.uprightSpacing', rule: SPACING },
  boltSpacingIn: { path: 'steel.boltSpacing', rule: SPACING },
} as const;

/** The default substitutes for an invalid value, so that the section can still be drawn. */
function readSectionField(reader: FormReader, key: keyof typeof SECTION_FIELDS): number {
  const { path, rule } = SECTION_FIELDS[key];
  const value = reader.readField(path, rule);
  return Number.isNaN(value) ? (DEFAULT_FOUNDATION_PARAMS[key] ?? 0) : value;
}

function readParams(
  reader: FormReader,
  { layout, section, steel, wallPourNumber }: FoundationForm,
  pourNumber: number,
): FoundationParams {
  return {
    ...DEFAULT_FOUNDATION_PARAMS,
    ...readLayout(reader, layout),
    footingWidthIn: readSectionField(reader, 'footingWidthIn'),
    footingDepthIn: readSectionField(reader, 'footingDepthIn'),
    wallHeightIn: readSectionField(reader, 'wallHeightIn'),
    wallThicknessIn: readSectionField(reader, 'wallThicknessIn'),
    isTrenchPoured: section.isTrenchPoured,
    wallPourNumber: wallPourNumber ?? pourNumber,
    barSize: steel.barSize,
    ...(steel.barSize && {
      horizontalBarCount: readSectionField(reader, 'horizontalBarCount'),
      uprightSpacingIn: readSectionField(reader, 'uprightSpacingIn'),
    }),
    hasCornerBars: steel.hasCornerBars,
    boltSpacingIn: steel.hasBolts ? readSectionField(reader, 'boltSpacingIn') : null,
  };
}

/** `getWallIndex` maps the index of a stored segment to the index of its wall in the form. */
function getErrorPath(
  [key, index, , popIndex]: IssuePath,
  getWallIndex: (segmentIndex: number) => number,
): string {
  if (key === 'footingWidthIn') return SECTION_FIELDS.footingWidthIn.path;
  if (key === 'interiorFootings') return `${getInteriorFootingPath(Number(index))}.length`;
  if (popIndex === undefined) return OUTLINE_PATH;
  return `${getPopPath(getWallIndex(Number(index)), Number(popIndex))}.offset`;
}

export function readFoundationDraft(draft: DraftOf<'foundation'>): DraftReading<FoundationParams> {
  const { id, name, pourNumber, form } = draft;
  const reader = createFormReader(form);
  const params = readParams(reader, form, pourNumber);
  const isReversed = isClockwisePath(params);
  const segments = isReversed ? reverseSegments(params.segments) : params.segments;
  const getWallIndex = (segmentIndex: number): number =>
    isReversed ? getReversedIndex(segmentIndex, segments.length) : segmentIndex;
  return {
    params,
    ...validateReading(
      reader,
      () => ({ id, name, pourNumber, type: 'foundation', params: { ...params, segments } }),
      (issuePath) => getErrorPath(issuePath, getWallIndex),
    ),
  };
}
