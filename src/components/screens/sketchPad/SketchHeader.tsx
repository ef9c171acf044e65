import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { SketchPad } from './useSketchPad';

export function SketchHeader({
  pad: { undoEdit, redoEdit },
  onClose,
}: {
  pad: SketchPad;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={4} style={{ minHeight: 52, paddingLeft: 4, paddingRight: SCREEN_MARGIN }}>
      <IconButton label={t('common.close')} icon={X} color="canvasLine" onPress={onClose} />
      <Text role="heading" variant="title" color="canvasLine" numberOfLines={1} style={{ flex: 1 }}>
        {t('sketchPad.title')}
      </Text>
      <IconButton
        label={t('common.undo')}
        icon={Undo2}
        color="canvasLine"
        isDisabled={!undoEdit}
        onPress={() => undoEdit?.()}
      />
      <IconButton
        label={t('sketchPad.redo')}
        icon={Redo2}
        color="canvasLine"
        isDisabled={!redoEdit}
        onPress={() => redoEdit?.()}
      />
      <Touchable
        label={t('common.done')}
        onPress={onClose}
        style={{ alignItems: 'flex-end', justifyContent: 'center' }}
      >
        <Text variant="title" color="rebar">
          {t('common.done')}
        </Text>
      </Touchable>
    </Row>
  );
}
