import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import { convertToViewport, type Frame, type Viewport } from '../../../utils/drawing/frame';
import { convertSqNmToSqFeet, measureRegionAreaSqNm } from '../../../utils/geometry/area';
import type { Sketch } from '../../../utils/sketch/sketch';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import { useFormatter } from '../../ui/FormatterContext';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';
import { findLabelPosition } from './findLabelPosition';

const WIDTH_PT = 130;
const HEIGHT_PT = 48;
const CLEARANCE_PT = 12;

interface AreaLabelProps {
  sketch: Sketch;
  job: Job;
  /** Null while a field of the slab has an error, which leaves only the area. */
  element: JobElement | null;
  frame: Frame;
  viewport: Viewport;
}

/** The live area and volume: inside the outline where they fit, and otherwise at the bottom edge. */
export function AreaLabel({ sketch, job, element, frame, viewport }: AreaLabelProps): ReactElement {
  const { t } = useTranslation();
  const { fonts } = useTheme();
  const { formatArea, formatVolume, formatSectionLength } = useFormatter();
  const textScale = useTextScale();
  const width = WIDTH_PT * textScale;
  const height = HEIGHT_PT * textScale;
  const center = findLabelPosition(
    sketch,
    width / frame.pointsPerFoot,
    (height + 2 * CLEARANCE_PT) / frame.pointsPerFoot,
  );
  const { x, y } = center
    ? convertToViewport(center, frame)
    : { x: viewport.widthPt / 2, y: viewport.heightPt - height / 2 };

  function describeVolume(): string | null {
    if (element?.type !== 'slab') return null;
    const params = { ...element.params, ...sketch };
    const { exactYd } = calculateOrder({ ...job, elements: [{ ...element, params }] });
    return t('sketchPad.volume', {
      volume: formatVolume(exactYd).text,
      thickness: formatSectionLength(params.thicknessIn),
    });
  }

  return (
    <Column
      role="status"
      align="center"
      style={{
        position: 'absolute',
        left: x - width,
        top: y - height / 2,
        width: 2 * width,
        pointerEvents: 'none',
      }}
    >
      <Text variant="number" color="canvasLine" style={{ fontFamily: fonts.numberSemiBold }}>
        {formatArea(convertSqNmToSqFeet(measureRegionAreaSqNm(sketch))).text}
      </Text>
      <Text variant="caption" color="canvasMuted">
        {describeVolume()}
      </Text>
    </Column>
  );
}
