import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { STICK_LENGTH_FT } from '../../../utils/takeoff/rebar/cutList';
import type { CuttingPattern } from '../../../utils/takeoff/rebar/rebar';
import { useFormatter } from '../../ui/FormatterContext';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';

/** An upper bound on the mean advance width of a length in `captionStrong`, in points. */
const LABEL_CHARACTER_WIDTH = 7.5;

const Stick = styled.View`
  flex-direction: row;
  height: 36px;
  overflow: hidden;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Piece = styled.View`
  flex: 1;
  border-right-width: 2px;
  border-color: ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme }) => theme.colors.rebar};
`;

/** A stick to scale. Adjacent equal pieces share one label, which is omitted where it does not fit. */
export function StickDiagram({ pieces }: Pick<CuttingPattern, 'pieces'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCompactLength } = useFormatter();
  const textScale = useTextScale();
  const [stickWidth, setStickWidth] = useState(0);

  return (
    <Stick onLayout={({ nativeEvent }) => setStickWidth(nativeEvent.layout.width)}>
      {pieces.map(({ lengthFt, count }) => {
        const share = (count * lengthFt) / STICK_LENGTH_FT;
        const length = formatCompactLength(lengthFt);
        const label = count > 1 ? t('cutList.pieces', { count, length }) : length;
        const isLabelFitting =
          label.length * LABEL_CHARACTER_WIDTH * textScale <= share * stickWidth;
        return (
          <Row key={lengthFt} align="stretch" style={{ width: `${share * 100}%` }}>
            {Array.from({ length: count }, (_, index) => (
              <Piece key={index} />
            ))}
            {isLabelFitting && (
              <Row justify="center" style={StyleSheet.absoluteFill}>
                <Text
                  variant="captionStrong"
                  color="onAccent"
                  numberOfLines={1}
                  style={{ backgroundColor: colors.rebar }}
                >
                  {label}
                </Text>
              </Row>
            )}
          </Row>
        );
      })}
    </Stick>
  );
}
