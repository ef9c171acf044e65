import { memo, type ReactElement } from 'react';
import type { JobElement } from '../../utils/api/generated/types.gen';
import { drawElementThumbnail } from '../../utils/drawing/drawThumbnail';
import { Thumbnail } from './Thumbnail';

interface ElementThumbnailProps {
  element: JobElement;
  size: number;
}

export const ElementThumbnail = memo(function ElementThumbnail({
  element,
  size,
}: ElementThumbnailProps): ReactElement {
  return <Thumbnail drawing={drawElementThumbnail(element, size)} size={size} />;
});
