import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobDescription } from '../../../state/describe/describeState';
import { MONTHLY_READ_LIMIT } from '../../../utils/api/readLimits';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CanvasDivider, CanvasPanel } from '../../ui/CanvasPanel';
import { Icon } from '../../ui/Icon';
import { ScreenContent, ScreenFooter } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DescriptionCard } from './DescriptionCard';

/** Includes the time, since midnight UTC is the previous evening in the Americas. */
const RESET_TIME_FORMAT: Intl.DateTimeFormatOptions = {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

interface LimitViewProps {
  description: JobDescription;
  /** An ISO 8601 instant, shown in the device's time zone. */
  resetAt: string;
  onBack: () => void;
}

export function LimitView({
  description: { text, recording },
  resetAt,
  onBack,
}: LimitViewProps): ReactElement {
  const { t, i18n } = useTranslation();
  const date = new Date(resetAt).toLocaleString(i18n.language, RESET_TIME_FORMAT);
  return (
    <>
      <ScreenContent>
        <CanvasPanel>
          <Text role="heading" variant="label" color="rebar">
            {t('describe.limit.title')}
          </Text>
          <Row gap={10} align="baseline" style={{ marginBottom: 8 }}>
            <Text variant="hero" color="canvasLine" style={{ flexShrink: 0 }}>
              {MONTHLY_READ_LIMIT}
            </Text>
            <Text variant="title" color="canvasMuted">
              {t('describe.limit.used', { limit: MONTHLY_READ_LIMIT })}
            </Text>
          </Row>
          <CanvasDivider />
          <Row gap={8} style={{ marginTop: 12 }}>
            <Icon glyph={CalendarClock} color="canvasLine" size={20} />
            <Text variant="title" color="canvasLine">
              {t('describe.limit.resets', { date })}
            </Text>
          </Row>
        </CanvasPanel>
        {(recording !== null || text !== '') && (
          <DescriptionCard label={t('describe.limit.kept')} text={text} recording={recording} />
        )}
        <Banner message={t('describe.limit.hint')} />
      </ScreenContent>
      <ScreenFooter>
        <Button variant="primary" label={t('describe.limit.action')} onPress={onBack} />
      </ScreenFooter>
    </>
  );
}
