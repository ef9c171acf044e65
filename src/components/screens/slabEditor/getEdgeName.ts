import type { TFunction } from 'i18next';
import type { SlabShape } from '../../../utils/api/generated/types.gen';

const EDGE_NAME_KEYS = {
  rectangle: ['bottom', 'right', 'top', 'left'],
  lShape: ['bottom', 'right', 'notchBottom', 'notchSide', 'top', 'left'],
  circle: ['lowerRight', 'upperRight', 'upperLeft', 'lowerLeft'],
  polygon: [],
} as const;

export function getEdgeName(shape: SlabShape, edgeIndex: number, t: TFunction): string {
  const key = EDGE_NAME_KEYS[shape][edgeIndex];
  return key ? t(`slabEditor.edgeNames.${key}`) : t('slabEditor.side', { number: edgeIndex + 1 });
}
