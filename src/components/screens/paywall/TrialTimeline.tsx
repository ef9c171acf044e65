import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';

const MILESTONES = ['start', 'reminder', 'end'] as const;

const Marker = styled.View<{ $isCurrent: boolean }>`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  border: 2px solid ${({ theme, $isCurrent }) => theme.colors[$isCurrent ? 'accent' : 'textMuted']};
  background-color: ${({ theme, $isCurrent }) => theme.colors[$isCurrent ? 'accent' : 'surface']};
`;

const Connector = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

export function TrialTimeline(): ReactElement {
  const { t } = useTranslation();
  const textScale = useTextScale();
  return (
    <Card style={{ padding: 14 }}>
      {MILESTONES.map((milestone, index) => {
        const isLast = index === MILESTONES.length - 1;
        return (
          <Row key={milestone} gap={10} align="stretch">
            <Column align="center" style={{ top: 4 * textScale }}>
              <Marker $isCurrent={index === 0} />
              {!isLast && <Connector />}
            </Column>
            <Text variant="captionStrong" style={{ width: 46 * textScale }}>
              {t(`paywall.timeline.${milestone}.title`)}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              style={{ flex: 1, paddingBottom: isLast ? 0 : 10 }}
            >
              {t(`paywall.timeline.${milestone}.description`)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
