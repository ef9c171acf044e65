import type { BarSize } from '../../api/generated/types.gen';
import { zBarSize } from '../../api/generated/zod.gen';
import type { DraftValue } from './listDraftValues';
import type { ReviewDraft } from './reviewDraft';

/** A described value that the draft does not use. */
export type DraftNotice =
  { code: 'barSizeReplaced'; barNumber: number; barSize: BarSize } | { code: 'boltsOmitted' };

function findAssumedBarSize(values: readonly DraftValue[]): BarSize | undefined {
  const value = values.find(({ path, isAssumed }) => isAssumed && path.endsWith('barSize'));
  return value && 'choice' in value ? zBarSize.safeParse(value.choice).data : undefined;
}

/** A notice applies until the user changes the bar size, or adds a thickened edge for the bolts. */
export function listDraftNotices(
  { draft, unsupportedBarNumber }: ReviewDraft,
  values: readonly DraftValue[],
): DraftNotice[] {
  const notices: DraftNotice[] = [];
  const barSize = findAssumedBarSize(values);
  if (unsupportedBarNumber !== undefined && barSize) {
    notices.push({ code: 'barSizeReplaced', barNumber: unsupportedBarNumber, barSize });
  }
  if (draft.type === 'slab') {
    const { hasBolts, isEveryEdgeThickened, thickened } = draft.form.edges;
    if (hasBolts && !isEveryEdgeThickened && thickened.length === 0) {
      notices.push({ code: 'boltsOmitted' });
    }
  }
  return notices;
}
