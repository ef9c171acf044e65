import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { useFormatter } from '../../ui/FormatterContext';
import { Keypad } from '../../ui/keypad/Keypad';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import {
  CORNER_MODES,
  EDGE_MODES,
  findNextEntry,
  getEntryKind,
  getInitialValueFt,
  isCornerMode,
  type EntryMode,
  type SketchEntry,
} from './sketchEntry';
import type { SketchEntryControls } from './useSketchEntry';

const Panel = styled.View`
  gap: 6px;
  padding: 10px ${SCREEN_MARGIN}px 8px;
  border-top-left-radius: 22px;
  border-top-right-radius: 22px;
  background-color: ${({ theme }) => theme.colors.background};
`;

interface EntryPanelProps {
  entry: SketchEntry;
  controls: SketchEntryControls;
}

export function EntryPanel({ entry, controls }: EntryPanelProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem, formatPlanLength } = useFormatter();
  const { mode, index, firstIndex, text } = entry;
  const { isErrorVisible, closeEntry } = controls;
  const modes: readonly EntryMode[] = isCornerMode(mode) ? CORNER_MODES : EDGE_MODES;

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeEntry();
      return true;
    });
    return () => subscription.remove();
  }, [closeEntry]);

  return (
    <>
      <Panel>
        <Row gap={12} aria-live="polite">
          <Column flex={1}>
            <Text role="heading" variant="title">
              {t(isCornerMode(mode) ? 'sketchPad.corner' : 'sketchPad.edge', { number: index + 1 })}
            </Text>
            <Text
              role={isErrorVisible ? 'alert' : undefined}
              variant="caption"
              color={isErrorVisible ? 'riskHigh' : 'textMuted'}
            >
              {t(isErrorVisible ? 'sketchPad.errors.value' : `sketchPad.entry.help.${mode}`)}
            </Text>
          </Column>
          <Text
            variant="heading"
            color={text ? 'text' : 'textMuted'}
            numberOfLines={1}
            ellipsizeMode="head"
            style={{ maxWidth: '55%' }}
          >
            {text || formatPlanLength(getInitialValueFt(entry))}
          </Text>
        </Row>
        <SegmentedControl
          label={t('sketchPad.entry.modeGroup')}
          options={modes.map((value) => ({ value, label: t(`sketchPad.entry.modes.${value}`) }))}
          value={mode}
          onChange={(nextMode) => controls.openEntry(nextMode, index, firstIndex)}
        />
      </Panel>
      <Keypad
        kind={getEntryKind(mode)}
        unitSystem={unitSystem}
        isLastField={findNextEntry(entry) === null}
        onKeyPress={controls.pressKey}
        onNext={controls.openNextEntry}
        onHide={closeEntry}
      />
    </>
  );
}
