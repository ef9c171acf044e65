import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  flex?: number;
  padding?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

export function Column({
  gap,
  flex,
  padding,
  align,
  justify,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap, flex, padding, alignItems: align, justifyContent: justify }, style]}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
