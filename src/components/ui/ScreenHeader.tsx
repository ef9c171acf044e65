import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme';

interface ScreenHeaderProps {
  title: string;
  onBack: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  return (
    <Row gap={4} style={{ minHeight: 52, paddingLeft: 4, paddingRight: SCREEN_MARGIN }}>
      <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onBack} />
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={{ flex: 1, fontSize: 19 * textScale, lineHeight: 26 * textScale }}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  children?: ReactNode;
}

/** The large title of a screen in the tab bar. */
export function TabHeader({ title, leading, children }: TabHeaderProps): ReactElement {
  return (
    <Row gap={12} style={{ minHeight: 64, paddingHorizontal: SCREEN_MARGIN }}>
      {leading}
      <Text role="heading" variant="heading" numberOfLines={1} style={{ flex: 1 }}>
        {title}
      </Text>
      {children}
    </Row>
  );
}
