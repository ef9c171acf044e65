import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Text } from './Text';
import { CORNER_RADIUS } from './theme';
import { Touchable } from './Touchable';
import { useScaledWindowWidth } from './useTextScale';

const Track = styled.View`
  flex-direction: row;
  padding: 2px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  padding: 4px 6px;
  border-radius: ${CORNER_RADIUS - 2}px;
  border: 1px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.border : 'transparent')};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.surfaceRaised : 'transparent'};
`;

const COMPACT_WINDOW_WIDTH = 310;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            $isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant={isCompact ? 'captionStrong' : 'bodyStrong'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}
