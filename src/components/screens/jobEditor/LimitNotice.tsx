import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { SCREEN_MARGIN } from '../../ui/theme';

interface LimitNoticeProps {
  message: string;
  onDismiss: () => void;
}

export function LimitNotice({ message, onDismiss }: LimitNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ marginHorizontal: SCREEN_MARGIN, marginVertical: 8 }}>
      <Banner
        tone="error"
        message={message}
        actions={[{ label: t('common.close'), onPress: onDismiss }]}
      />
    </View>
  );
}
