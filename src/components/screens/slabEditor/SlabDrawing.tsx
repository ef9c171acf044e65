import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlabParams } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { drawOutlinePreview } from '../../../utils/drawing/drawOutlinePreview';
import { drawSlabPlan } from '../../../utils/drawing/slab/drawSlabPlan';
import { getEdgeTargetId } from '../../../utils/drawing/targetIds';
import type { DraftReading } from '../../../utils/job/forms/readDraft';
import { listMarkedEdgeIndexes, type EdgeTool } from '../../../utils/job/forms/slab/markEdges';
import { OUTLINE_PATH } from '../../../utils/job/forms/slab/readSlabForm';
import type { SlabForm } from '../../../utils/job/forms/slab/slabForm';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { listSlabTargets, listUnknownTargetIds } from './slabTargets';

interface SlabDrawingProps {
  height: number;
  form: SlabForm;
  reading: DraftReading<SlabParams>;
  /** With a tool, pressing an edge marks it. Without, it focuses the edge's length. */
  edgeTool: EdgeTool | null;
  onEdgeToggle: (edgeIndex: number) => void;
}

export function SlabDrawing({
  height,
  form,
  reading,
  edgeTool,
  onEdgeToggle,
}: SlabDrawingProps): ReactElement {
  const { t } = useTranslation();
  const { focusedPath, focusField } = useKeypadFormContext();
  const { params, element, errors, fields } = reading;
  const targets = useMemo(
    () => listSlabTargets(form, params, Object.keys(fields)),
    [form, params, fields],
  );

  const createDrawing = useCallback(
    (context: DrawingContext) => {
      if (element) return drawSlabPlan(params, context);
      const errorPaths = Object.keys(errors);
      const isPolygon = params.shape === 'polygon';
      return drawOutlinePreview(
        {
          ...params,
          isClosed: !isPolygon || !errorPaths.some((path) => /^size\.(sides|corners)/.test(path)),
          isInvalid: errorPaths.some(
            (path) => path === OUTLINE_PATH || /^cutouts\.\d+$/.test(path),
          ),
          unknownTargetIds: listUnknownTargetIds(targets, reading),
        },
        context,
      );
    },
    [element, errors, params, reading, targets],
  );

  const highlightedTargetIds = edgeTool
    ? listMarkedEdgeIndexes(params, edgeTool).map(getEdgeTargetId)
    : targets
        .filter(({ paths }) => focusedPath !== null && paths.includes(focusedPath))
        .map(({ targetId }) => targetId);

  function handleTargetPress(pressedId: string): void {
    const edgeIndex = params.outline.findIndex((_, index) => getEdgeTargetId(index) === pressedId);
    if (edgeTool && edgeIndex !== -1) {
      onEdgeToggle(edgeIndex);
      return;
    }
    const path = targets.find(({ targetId }) => targetId === pressedId)?.paths[0];
    if (path && fields[path]) focusField(path);
  }

  return (
    <DrawingCanvas
      height={height}
      accessibilityLabel={t('slabEditor.drawing')}
      createDrawing={createDrawing}
      highlightedTargetIds={highlightedTargetIds}
      onTargetPress={handleTargetPress}
    />
  );
}
