import { styled } from 'styled-components/native';
import type { Drawing, DrawingContext } from '../../../utils/drawing/drawing';
import { drawFoundationPlan } from '../../../utils/drawing/foundation/drawFoundationPlan';
import { SAMPLE_ELEMENTS } from '../../../utils/drawing/sampleElements';

export const PlanSheet = styled.View`
  overflow: hidden;
  border: 1.5px solid ${({ theme }) => theme.colors.canvasMuted};
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

export const TitleStrip = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding: 5px 10px;
  background-color: ${({ theme }) => theme.colors.canvasTrack};
`;

export function drawSamplePlan(context: DrawingContext): Drawing {
  return drawFoundationPlan(SAMPLE_ELEMENTS.foundation.params, context);
}
