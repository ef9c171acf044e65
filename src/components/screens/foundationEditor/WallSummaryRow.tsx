import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import type { Segment } from '../../../utils/api/generated/types.gen';
import type { LayoutForm } from '../../../utils/job/forms/foundation/foundationForm';
import { getWallLengthPath } from '../../../utils/job/forms/foundation/layoutPaths';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { LIST_ROW_STYLE } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { IndexBadge } from '../elementEditor/IndexBadge';

interface WallSummaryRowProps {
  shape: LayoutForm['shape'];
  index: number;
  segment: Segment;
  hasTurn: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function WallSummaryRow({
  shape,
  index,
  segment: { angleDeg, pops },
  hasTurn,
  isSelected,
  onPress,
}: WallSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPlanLength, formatCompactLength, formatField } = useFormatter();
  const lengthFt = useKeypadFormContext().fields[getWallLengthPath(shape, index)]?.value;

  function describePops(): string {
    const [pop] = pops;
    if (!pop) return '';
    if (pops.length > 1) return t('foundationEditor.popCount', { count: pops.length });
    return t('foundationEditor.popSummary', {
      type: t(`foundationEditor.popTypes.${pop.type}`),
      width: formatCompactLength(pop.widthFt),
      depth: formatCompactLength(pop.depthFt),
    });
  }

  const lengthText = lengthFt ? formatPlanLength(lengthFt) : t('foundationEditor.noLength');
  const popText = describePops();
  const angle = formatField(Math.abs(angleDeg), 'angle');
  const turnIcon = angleDeg < 0 ? CornerUpRight : CornerUpLeft;
  const labelParts = [
    t('foundationEditor.wall', { number: index + 1 }),
    lengthText,
    popText,
    hasTurn && t(`foundationEditor.turns.${angleDeg < 0 ? 'right' : 'left'}`, { angle }),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[
        LIST_ROW_STYLE,
        { minHeight: 48, paddingHorizontal: 12, paddingVertical: 6 },
        isSelected && { backgroundColor: colors.accentTint },
      ]}
    >
      <IndexBadge index={index} isActive={isSelected} />
      <Row flex={1} isWrapping style={{ columnGap: 10 }}>
        <Text variant="number" color={lengthFt ? 'text' : 'textMuted'}>
          {lengthText}
        </Text>
        <Text variant="caption" color="textMuted">
          {popText}
        </Text>
      </Row>
      {hasTurn && (
        <Row gap={6}>
          <Icon glyph={angleDeg === 0 ? ArrowUp : turnIcon} color="textMuted" size={18} />
          <Text variant="caption" color="textMuted">
            {angle}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}
