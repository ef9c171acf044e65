import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { STICK_LENGTH_FT } from '../../../utils/takeoff/rebar/cutList';
import type { CuttingPattern } from '../../../utils/takeoff/takeoff';
import { useFormatter } from '../../ui/FormatterContext';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';

/** An upper bound on the mean advance width of a length in `captionStrong`, in points. */
const LABEL_CHARACTER_WIDTH = 7.5;

const Stick = styled.View`
  flex-direction: row;
  height: 32px;
  overflow: hidden;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

/** A stick to scale. A piece has a label where its length fits inside it. */
export function StickDiagram({ pieces }: Pick<CuttingPattern, 'pieces'>): ReactElement {
  const { colors } = useTheme();
  const { formatCompactLength } = useFormatter();
  const textScale = useTextScale();
  const [stickWidth, setStickWidth] = useState(0);
  const lengthsFt = pieces.flatMap(({ lengthFt, count }) => Array<number>(count).fill(lengthFt));

  return (
    <Stick onLayout={({ nativeEvent }) => setStickWidth(nativeEvent.layout.width)}>
      {lengthsFt.map((lengthFt, index) => {
        const share = lengthFt / STICK_LENGTH_FT;
        const label = formatCompactLength(lengthFt);
        const isLabelFitting =
          label.length * LABEL_CHARACTER_WIDTH * textScale <= share * stickWidth;
        return (
          <View
            key={index}
            style={{
              width: `${share * 100}%`,
              alignItems: 'center',
              justifyContent: 'center',
              borderRightWidth: share < 1 ? 2 : 0,
              borderColor: colors.surface,
              backgroundColor: colors.rebar,
            }}
          >
            {isLabelFitting && (
              <Text variant="captionStrong" color="onAccent" numberOfLines={1}>
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </Stick>
  );
}
