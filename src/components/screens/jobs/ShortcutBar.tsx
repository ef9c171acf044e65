import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import { SAMPLE_ELEMENTS } from '../../../utils/drawing/sampleElements';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { Divider } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const ELEMENT_TYPES = Object.values(SAMPLE_ELEMENTS).map(({ type }) => type);

/** The element shortcuts in one row, which stays on screen while the list scrolls. */
export function ShortcutBar({
  onSelect,
}: {
  onSelect: (type: JobElement['type']) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Row justify="space-evenly" style={{ paddingTop: 10 }}>
        {ELEMENT_TYPES.map((type) => {
          const label = t(`elementEditor.typeNames.${type}`);
          return (
            <Touchable
              key={type}
              label={label}
              onPress={() => onSelect(type)}
              style={{ minWidth: '22%', alignItems: 'center', gap: 2 }}
            >
              <ElementThumbnail element={SAMPLE_ELEMENTS[type]} size={40} />
              <Text variant="captionStrong" numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}
