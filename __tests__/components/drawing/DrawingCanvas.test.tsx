import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { ThemeProvider } from 'styled-components/native';
import { DrawingCanvas } from '../../../src/components/drawing/DrawingCanvas';
import { FormatterContext } from '../../../src/components/ui/FormatterContext';
import { createTheme } from '../../../src/components/ui/theme';
import type { DrawingContext } from '../../../src/utils/drawing/drawing';
import { drawSlabPlan } from '../../../src/utils/drawing/slab/drawSlabPlan';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import { createRectangle } from '../../utils/drawing/drawingFixtures';

const i18n = createI18n();
const formatter = createFormatter(i18n.t, 'imperial');
const theme = createTheme('light', 1);

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function renderCanvas(overrides: Partial<ComponentProps<typeof DrawingCanvas>> = {}) {
  const props = {
    height: 220,
    accessibilityLabel: 'Slab plan',
    createDrawing: jest.fn((context: DrawingContext) =>
      drawSlabPlan(createRectangle(30, 20), context),
    ),
    ...overrides,
  };
  render(<DrawingCanvas {...props} />, { wrapper: Providers });
  fireEvent(screen.getByLabelText('Slab plan'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 220 } },
  });
  return props;
}

function pressCanvas(locationX: number, locationY: number) {
  const touchArea = screen.getByTestId('drawing-touch-area');
  fireEvent(touchArea, 'pressIn', { nativeEvent: { locationX, locationY } });
  fireEvent.press(touchArea);
}

test('a press near a dimension reports its edge', () => {
  const { onTargetPress } = renderCanvas({ onTargetPress: jest.fn() });
  pressCanvas(190, 205);
  expect(onTargetPress).toHaveBeenCalledWith('edge:0');
});

test('a press far from every target reports nothing', () => {
  const { onTargetPress } = renderCanvas({ onTargetPress: jest.fn() });
  pressCanvas(190, 100);
  expect(onTargetPress).not.toHaveBeenCalled();
});

test('only the highlighted dimension has an orange label', () => {
  renderCanvas({ highlightedTargetIds: ['edge:3'] });
  const labelFills = screen.UNSAFE_getAllByType(Rect).map((rect) => rect.props.fill);
  expect(labelFills).toEqual(['#10294A', '#FF6A13', '#10294A']);
});

test('a change of highlight does not rebuild the drawing', () => {
  const props = renderCanvas();
  screen.rerender(<DrawingCanvas {...props} highlightedTargetIds={['edge:0']} />);
  expect(props.createDrawing).toHaveBeenCalledTimes(1);
});
