import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  selectHasWriteFailed,
  writeRetryRequested,
} from '../../state/persistence/persistenceSlice';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SCREEN_MARGIN } from '../ui/theme';
import { TONES } from '../ui/tones';

const Bar = styled(Row)`
  padding: 0 ${SCREEN_MARGIN}px 4px;
  background-color: ${({ theme }) => theme.colors.riskHighFill};
`;

/** Shows a bar above `children` for as long as an edit is not in storage. */
export function WriteFailureNotice({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const insets = useSafeAreaInsets();
  // The bar occupies the top inset, so the screens below it must not add that inset again.
  const screenInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );

  return (
    <>
      {hasWriteFailed && (
        <Bar role="alert" aria-live="assertive" gap={10} style={{ paddingTop: insets.top + 4 }}>
          <Icon glyph={TONES.error.icon} color="riskHigh" size={20} />
          <Text variant="captionStrong" color="riskHigh" style={{ flex: 1 }}>
            {t('startup.writeFailed')}
          </Text>
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => dispatch(writeRetryRequested())}
          />
        </Bar>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
