import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

const Container = styled.View<{ $tone: Tone }>`
  padding: 0 12px;
  border-radius: 12px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  actions?: readonly { label: string; onPress: () => void }[];
}

export function Banner({
  message,
  tone = 'neutral',
  icon = TONES[tone].icon,
  actions = [],
}: BannerProps): ReactElement {
  const color = TONES[tone].content;
  const hasActions = actions.length > 0;
  return (
    <Container $tone={tone} role={tone === 'error' ? 'alert' : undefined}>
      <Row gap={10} style={{ paddingTop: 11, paddingBottom: hasActions ? 0 : 11 }}>
        <Icon glyph={icon} color={color} size={20} />
        <Text variant="caption" color={color}>
          {message}
        </Text>
      </Row>
      {hasActions && (
        <Row isWrapping style={{ marginLeft: 30, columnGap: 24 }}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              label={label}
              onPress={onPress}
              style={{ justifyContent: 'center', flexShrink: 1 }}
            >
              <Text variant="bodyStrong" color={color} style={{ textDecorationLine: 'underline' }}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Container>
  );
}
