import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundationParams } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { drawFoundationPlan } from '../../../utils/drawing/foundation/drawFoundationPlan';
import { getEdgeTargetId } from '../../../utils/drawing/targetIds';
import type { LayoutForm } from '../../../utils/job/forms/foundation/foundationForm';
import type { DraftReading } from '../../../utils/job/forms/readDraft';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { listPlanTargets } from './planTargets';

const UNKNOWN_SIZE_CODES = ['required', 'unreadable', 'belowRange', 'aboveRange'];
const INVALID_OUTLINE_CODES = ['selfIntersection', 'popsOverlap', 'popOutsideSegment'];

interface FoundationPlanProps {
  height: number;
  shape: LayoutForm['shape'];
  reading: DraftReading<FoundationParams>;
  selectedWallIndex: number | null;
  onWallSelect: (wallIndex: number) => void;
}

export function FoundationPlan({
  height,
  shape,
  reading: { params, errors },
  selectedWallIndex,
  onWallSelect,
}: FoundationPlanProps): ReactElement {
  const { t } = useTranslation();
  const { focusedPath, focusField } = useKeypadFormContext();
  const targets = useMemo(() => listPlanTargets(shape, params), [shape, params]);

  const createDrawing = useCallback(
    (context: DrawingContext) => {
      const isUnknown = (path: string): boolean =>
        UNKNOWN_SIZE_CODES.includes(errors[path]?.code ?? '');
      return drawFoundationPlan(params, context, {
        unknownTargetIds: targets
          .filter(({ paths }) => paths.some(isUnknown))
          .map(({ targetId }) => targetId),
        isInvalid: Object.values(errors).some(({ code }) => INVALID_OUTLINE_CODES.includes(code)),
      });
    },
    [errors, params, targets],
  );

  /** A rectangle's field sizes two walls. When one of them is selected, it alone is highlighted. */
  function listHighlightedTargetIds(): string[] {
    const selectedIds = selectedWallIndex === null ? [] : [getEdgeTargetId(selectedWallIndex)];
    const focusedIds = targets
      .filter(({ paths }) => paths.some((path) => path === focusedPath))
      .map(({ targetId }) => targetId);
    const isSelectionFocused = selectedIds.some((targetId) => focusedIds.includes(targetId));
    return focusedIds.length === 0 || isSelectionFocused ? selectedIds : focusedIds;
  }

  function handleTargetPress(pressedId: string): void {
    const target = targets.find(({ targetId }) => targetId === pressedId);
    if (!target) return;
    if (target.wallIndex !== undefined) onWallSelect(target.wallIndex);
    focusField(target.paths[0]);
  }

  return (
    <DrawingCanvas
      height={height}
      accessibilityLabel={t('foundationEditor.planDrawing')}
      createDrawing={createDrawing}
      highlightedTargetIds={listHighlightedTargetIds()}
      onTargetPress={handleTargetPress}
    />
  );
}
