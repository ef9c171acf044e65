import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconGlyph } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const IconTile = styled.View`
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  align-items: center;
  justify-content: center;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

interface StatusViewProps {
  title: string;
  message: string;
  icon?: IconGlyph;
  /** The actions that lead on from this state. */
  children?: ReactNode;
}

/** The shared form of the empty, failed and locked states. */
export function StatusView({ title, message, icon, children }: StatusViewProps): ReactElement {
  return (
    <Column gap={16} style={{ paddingVertical: 12 }}>
      <Column gap={6} align="center" style={{ paddingHorizontal: 12 }}>
        {icon && (
          <IconTile>
            <Icon glyph={icon} color="canvasLine" size={34} />
          </IconTile>
        )}
        <Text role="heading" variant="number" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
