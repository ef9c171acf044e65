import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Chip = styled(Touchable)<{ $isChecked: boolean }>`
  flex-direction: row;
  flex-grow: 1;
  min-width: 30%;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 12px;
  border: 1px solid
    ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'accentBorder' : 'border']};
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'accentTint' : 'surface']};
`;

interface ToggleChipProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ToggleChip({ label, isChecked, onPress }: ToggleChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      $isChecked={isChecked}
      onPress={onPress}
    >
      {isChecked && <Icon glyph={Check} color="accentText" size={16} />}
      <Text variant="bodyStrong" color={isChecked ? 'accentText' : 'text'}>
        {label}
      </Text>
    </Chip>
  );
}
