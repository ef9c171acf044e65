import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { SketchTool } from './sketchDrag';

const TOOLS: { tool: SketchTool; icon: IconGlyph }[] = [
  { tool: 'draw', icon: Pencil },
  { tool: 'move', icon: Move },
  { tool: 'curve', icon: Spline },
  { tool: 'corner', icon: CirclePlus },
  { tool: 'remove', icon: Eraser },
];

const Track = styled.View`
  flex-direction: row;
  padding: 6px;
  border-radius: ${CORNER_RADIUS + 4}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const ToolButton = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  padding: 9px 0 7px;
  border-radius: ${CORNER_RADIUS - 2}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

interface ToolbarProps {
  selectedTool: SketchTool;
  /** Disables every tool except Draw. */
  isEmpty: boolean;
  onSelect: (tool: SketchTool) => void;
}

export function Toolbar({ selectedTool, isEmpty, onSelect }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { fonts } = useTheme();
  return (
    <Track role="radiogroup" aria-label={t('sketchPad.toolGroup')}>
      {TOOLS.map(({ tool, icon }) => {
        const isSelected = tool === selectedTool;
        const color = isSelected ? 'onAccent' : 'text';
        const label = t(`sketchPad.tools.${tool}`);
        return (
          <ToolButton
            key={tool}
            role="radio"
            label={label}
            aria-checked={isSelected}
            $isSelected={isSelected}
            disabled={isEmpty && !isSelected}
            onPress={() => onSelect(tool)}
          >
            <Icon glyph={icon} color={color} size={24} />
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={{ fontFamily: fonts.numberSemiBold }}
            >
              {label}
            </Text>
          </ToolButton>
        );
      })}
    </Track>
  );
}
