import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundationParams } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { drawFoundationSection } from '../../../utils/drawing/foundation/drawFoundationSection';
import { SECTION_FIELDS } from '../../../utils/job/forms/foundation/readFoundationDraft';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';

const TARGETS = Object.entries(SECTION_FIELDS).map(([targetId, { path }]) => ({ targetId, path }));

interface FoundationSectionProps {
  height: number;
  params: FoundationParams;
}

export function FoundationSection({ height, params }: FoundationSectionProps): ReactElement {
  const { t } = useTranslation();
  const { fields, focusedPath, focusField } = useKeypadFormContext();
  const createDrawing = useCallback(
    (context: DrawingContext) => drawFoundationSection(params, context),
    [params],
  );

  function handleTargetPress(pressedId: string): void {
    const path = TARGETS.find(({ targetId }) => targetId === pressedId)?.path;
    if (path && fields[path]) focusField(path);
  }

  return (
    <DrawingCanvas
      height={height}
      accessibilityLabel={t('foundationEditor.sectionDrawing')}
      createDrawing={createDrawing}
      highlightedTargetIds={TARGETS.filter(({ path }) => path === focusedPath).map(
        ({ targetId }) => targetId,
      )}
      onTargetPress={handleTargetPress}
    />
  );
}
