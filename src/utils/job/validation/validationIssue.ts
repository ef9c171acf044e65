/** Keys and array indexes that lead from an element's `params` to a field. */
export type IssuePath = (string | number)[];

/** Each `limit` is in the unit of the field at `path`, or is an entry count for a list. */
export type ValidationIssue = { path: IssuePath } & (
  | { code: 'invalidValue' }
  | { code: 'tooSmall'; limit: number; isInclusive: boolean }
  | { code: 'tooLarge'; limit: number }
  | { code: 'tooFewEntries'; limit: number }
  | { code: 'tooManyEntries'; limit: number }
  | { code: 'planTooLarge'; limitFt: number }
  | { code: 'tooFewPoints' }
  | { code: 'duplicatePoint' }
  | { code: 'selfIntersection' }
  | { code: 'noArea' }
  | { code: 'thickEdgeTooShallow'; thicknessIn: number }
  | { code: 'cutoutOutside' }
  | { code: 'cutoutsOverlap' }
  | { code: 'outlineNotClosed'; gapFt: number }
  | { code: 'popOutsideSegment' }
  | { code: 'popsOverlap' }
  | { code: 'footingTooNarrow'; wallThicknessIn: number }
);
