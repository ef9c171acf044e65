import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const Pill = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 5px;
  padding: 2px 8px;
  border-radius: 8px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Badge({
  label,
  tone = 'neutral',
  icon = TONES[tone].icon,
}: BadgeProps): ReactElement {
  const color = tone === 'neutral' ? 'text' : TONES[tone].content;
  return (
    <Pill $tone={tone}>
      <Icon glyph={icon} color={color} size={14} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Pill>
  );
}
