import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconGlyph } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const IconTile = styled.View`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

interface DetailRowProps {
  icon: IconGlyph;
  title: string;
  description: string;
}

/** One point of an explanation: an icon tile, a title and a sentence. */
export function DetailRow({ icon, title, description }: DetailRowProps): ReactElement {
  return (
    <Row gap={12} align="flex-start">
      <IconTile>
        <Icon glyph={icon} color="canvasLine" />
      </IconTile>
      <Column flex={1}>
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
    </Row>
  );
}
