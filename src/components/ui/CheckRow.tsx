import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Box = styled.View<{ $isChecked: boolean }>`
  width: 28px;
  height: 28px;
  align-items: center;
  justify-content: center;
  border-radius: 8px;
  border: 2px solid ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'text' : 'textMuted']};
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.text : 'transparent')};
`;

interface CheckRowProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A checkbox whose whole row is the touch target. */
export function CheckRow({ label, hint, isChecked, onChange }: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={{ justifyContent: 'center' }}
    >
      <Row gap={12}>
        <Box $isChecked={isChecked}>
          {isChecked && <Icon glyph={Check} color="surface" size={20} />}
        </Box>
        <Column flex={1}>
          <Text>{label}</Text>
          {hint && (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
