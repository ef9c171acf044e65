import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const Strip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 6px ${SCREEN_MARGIN}px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

export function UpgradeLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Strip label={t('planSheet.upgrade')} onPress={onPress}>
      <Icon glyph={Lock} color="accentText" size={18} />
      <Text variant="captionStrong" color="accentText" style={{ flex: 1 }}>
        {t('planSheet.upgrade')}
      </Text>
      <Icon glyph={ChevronRight} color="accentText" size={18} />
    </Strip>
  );
}
