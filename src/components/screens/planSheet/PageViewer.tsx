import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { PageContent } from '../../drawing/PageView';
import { ZoomablePage } from './ZoomablePage';
import type { Size } from './zoomTransform';

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

/** Fills the available space with a page. The zoom resets when that space changes. */
export function PageViewer({
  content,
  label,
}: {
  content: PageContent;
  label: string;
}): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <Viewport
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (
        <View key={`${size.width}x${size.height}`} style={{ position: 'absolute', ...size }}>
          <ZoomablePage content={content} label={label} viewport={size} />
        </View>
      )}
    </Viewport>
  );
}
