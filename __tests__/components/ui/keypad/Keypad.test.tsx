import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'styled-components/native';
import { Keypad } from '../../../../src/components/ui/keypad/Keypad';
import { createTheme } from '../../../../src/components/ui/theme';
import { createI18n } from '../../../../src/utils/i18n/createI18n';

function renderKeypad(overrides: Partial<ComponentProps<typeof Keypad>>): void {
  render(
    <I18nextProvider i18n={createI18n()}>
      <ThemeProvider theme={createTheme('light', 1)}>
        <Keypad
          kind="planLength"
          unitSystem="imperial"
          isLastField={false}
          onKeyPress={jest.fn()}
          onNext={jest.fn()}
          onHide={jest.fn()}
          {...overrides}
        />
      </ThemeProvider>
    </I18nextProvider>,
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('Keypad', () => {
  it.each([
    ['7', '7'],
    ['⅜', '⅜'],
    ['ft', 'ft'],
    ['Decimal point', '.'],
    ['Plus', '+'],
    ['Delete', 'delete'],
    ['Clear', 'clear'],
  ])('reports the button named %s as the key %s', (name, expectedKey) => {
    const onKeyPress = jest.fn();
    renderKeypad({ onKeyPress });
    pressButton(name);
    expect(onKeyPress.mock.calls).toEqual([[expectedKey]]);
  });

  it('calls onNext from Next', () => {
    const onNext = jest.fn();
    renderKeypad({ onNext });
    pressButton('Next');
    expect(onNext).toHaveBeenCalledTimes(1);
  });

  it('calls onNext from OK on the last field', () => {
    const onNext = jest.fn();
    renderKeypad({ onNext, isLastField: true });
    pressButton('OK');
    expect(onNext).toHaveBeenCalledTimes(1);
  });

  it('calls onHide from the hide key', () => {
    const onHide = jest.fn();
    renderKeypad({ onHide });
    pressButton('Hide keypad');
    expect(onHide).toHaveBeenCalledTimes(1);
  });
});
