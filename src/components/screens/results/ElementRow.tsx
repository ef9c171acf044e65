import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import type { Working } from '../../../utils/takeoff/working/working';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { ROW_THUMBNAIL_SIZE, TakeoffRow } from '../../shared/TakeoffRow';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { QuantityText } from '../../ui/QuantityText';
import { Column } from '../../ui/Stack';
import { useScaledWindowWidth } from '../../ui/useTextScale';
import { WorkingButton } from './working/WorkingButton';

/** Below this scaled width, the volume goes under the element's summary. */
const STACKED_WINDOW_WIDTH = 360;

interface ElementRowProps {
  element: JobElement;
  subtitle: string;
  working: Working;
  onPress: () => void;
}

/** Two targets: the summary calls `onPress`, and the volume opens `working`. */
export function ElementRow({ element, subtitle, working, onPress }: ElementRowProps): ReactElement {
  const { t } = useTranslation();
  const volume = useFormatter().formatOrderedVolume(working.total);
  const isStacked = useScaledWindowWidth() < STACKED_WINDOW_WIDTH;

  return (
    <Column style={{ flexDirection: isStacked ? 'column' : 'row' }}>
      <Column flex={isStacked ? undefined : 1}>
        <TakeoffRow
          title={element.name}
          subtitle={subtitle}
          thumbnail={<ElementThumbnail element={element} size={ROW_THUMBNAIL_SIZE} />}
          onPress={onPress}
        />
      </Column>
      <WorkingButton
        label={t('results.labeledValue', { label: element.name, value: volume.text })}
        working={working}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'flex-end',
          gap: 4,
          paddingRight: 8,
        }}
      >
        <QuantityText quantity={volume} />
        <Icon glyph={ChevronRight} color="textMuted" size={16} />
      </WorkingButton>
    </Column>
  );
}
