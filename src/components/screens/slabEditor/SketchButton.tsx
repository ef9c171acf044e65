import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import type { RootNavigation } from '../../navigation/routes';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';

interface SketchButtonProps {
  elementId: string;
  /** Called before the sketch pad opens. */
  onOpen: () => void;
}

export function SketchButton({ elementId, onOpen }: SketchButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isPaid = useAppSelector(selectIsPaid);
  const requirePaid = useRequirePaid();

  function openSketchPad(): void {
    onOpen();
    navigation.navigate('SketchPad', { elementId });
  }

  return (
    <Column style={{ marginRight: 12 }}>
      <Button
        variant="text"
        icon={isPaid ? PencilLine : Lock}
        label={t('slabEditor.sketch')}
        onPress={() => requirePaid('sketchPad', openSketchPad)}
      />
    </Column>
  );
}
