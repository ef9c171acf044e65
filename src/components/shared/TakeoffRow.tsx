import type { ReactElement, ReactNode } from 'react';
import type { Quantity } from '../../utils/i18n/createFormatter';
import { ListRow } from '../ui/ListRow';
import { QuantityText } from '../ui/QuantityText';
import { useScaledWindowWidth } from '../ui/useTextScale';
import { preventQuantityBreaks } from './preventQuantityBreaks';

export const ROW_THUMBNAIL_SIZE = 52;

/** Below this scaled width, a volume at the trailing edge would leave the title too little room. */
const COMPACT_WINDOW_WIDTH = 350;

interface TakeoffRowProps {
  title: string;
  subtitle: string;
  thumbnail: ReactNode;
  volume?: Quantity;
  onPress: () => void;
  children?: ReactNode;
}

/** A job, an element or a pour in a list: its thumbnail, summary and volume. */
export function TakeoffRow({
  title,
  subtitle,
  thumbnail,
  volume,
  onPress,
  children,
}: TakeoffRowProps): ReactElement {
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  const volumeText = volume && <QuantityText quantity={volume} />;
  return (
    <ListRow
      title={title}
      subtitle={preventQuantityBreaks(subtitle)}
      accessibilityLabel={[title, subtitle, volume?.text].filter(Boolean).join(', ')}
      leading={thumbnail}
      trailing={!isCompact && volumeText}
      onPress={onPress}
    >
      {isCompact && volumeText}
      {children}
    </ListRow>
  );
}
