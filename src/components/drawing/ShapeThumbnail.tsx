import { memo, type ReactElement } from 'react';
import type { SlabShape } from '../../utils/api/generated/types.gen';
import { drawShapeThumbnail } from '../../utils/drawing/drawThumbnail';
import { Thumbnail } from './Thumbnail';

interface ShapeThumbnailProps {
  shape: SlabShape;
  size: number;
}

export const ShapeThumbnail = memo(function ShapeThumbnail({
  shape,
  size,
}: ShapeThumbnailProps): ReactElement {
  return <Thumbnail drawing={drawShapeThumbnail(shape, size)} size={size} />;
});
