import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { JobDescription } from '../../../state/describe/describeState';
import { CanvasPanel } from '../../ui/CanvasPanel';
import { ScreenContent } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DescriptionCard } from './DescriptionCard';

export function ReadingView({ description }: { description: JobDescription }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScreenContent hasBottomInset>
      <CanvasPanel>
        <Row gap={16} aria-live="polite">
          <ActivityIndicator size="large" color={colors.accent} aria-hidden />
          <Column flex={1}>
            <Text role="heading" variant="number" color="canvasLine">
              {t('describe.reading.title')}
            </Text>
            <Text color="canvasMuted">{t('describe.reading.message')}</Text>
          </Column>
        </Row>
      </CanvasPanel>
      <DescriptionCard
        label={t('describe.yourDescription')}
        text={description.text}
        recording={description.recording}
      />
      <Skeleton $height={220} />
      <Skeleton $height={220} />
    </ScreenContent>
  );
}
