import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import type { StickBasis } from '../../../utils/api/generated/types.gen';
import { STICK_LENGTH_FT } from '../../../utils/takeoff/rebar/cutList';
import type { RebarTakeoff } from '../../../utils/takeoff/rebar/rebar';
import type { ElementTakeoff } from '../../../utils/takeoff/takeoff';
import { explainRebar } from '../../../utils/takeoff/working/explainRebar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { getFieldFrameStyle } from '../../ui/fieldFrame';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { QuantityText } from '../../ui/QuantityText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWorkingContext } from './working/useWorkingContext';
import { WorkingButton } from './working/WorkingButton';

interface RebarCardProps {
  rebar: RebarTakeoff;
  elements: readonly ElementTakeoff[];
  stickBasis: StickBasis;
  onStickBasisChange: (stickBasis: StickBasis) => void;
  onCutListPress: () => void;
}

export function RebarCard({
  rebar,
  elements,
  stickBasis,
  onStickBasisChange,
  onCutListPress,
}: RebarCardProps): ReactElement {
  const context = useWorkingContext();
  const { t, formatter } = context;
  const { barSize } = rebar;
  const title = t('results.rebar.title', {
    barSize,
    stickLength: formatter.formatCompactLength(STICK_LENGTH_FT),
  });
  const summary = t('results.rebar.summary', {
    length: formatter.formatLinearLength(rebar.totalLengthFt).text,
    weight: formatter.formatWeight(rebar.weightLb).text,
    lap: formatter.formatSectionLength(rebar.lapIn),
  });

  return (
    <Card style={{ padding: 14, paddingTop: 10, gap: 10 }}>
      <WorkingButton
        label={t('results.labeledValue', { label: title, value: summary })}
        working={explainRebar(rebar, elements, context)}
        style={{ flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -6 }}
      >
        <Column flex={1}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} color="textMuted" size={16} />
      </WorkingButton>
      <Row
        role="radiogroup"
        aria-label={t('results.rebar.basis', { barSize })}
        gap={8}
        align="stretch"
      >
        <StickCountOption
          label={t('results.rebar.length')}
          stickCount={rebar.stickCount}
          isSelected={stickBasis === 'length'}
          onPress={() => onStickBasisChange('length')}
        />
        <StickCountOption
          label={t('results.rebar.cutList')}
          stickCount={rebar.cutListStickCount}
          isSelected={stickBasis === 'cutList'}
          onPress={() => onStickBasisChange('cutList')}
        />
      </Row>
      {rebar.stickCount !== rebar.cutListStickCount && (
        <Text variant="caption" color="textMuted">
          {t('results.rebar.explanation')}
        </Text>
      )}
      <Button
        icon={Scissors}
        label={t('cutList.open')}
        accessibilityLabel={t('cutList.openFor', { barSize })}
        onPress={onCutListPress}
      />
    </Card>
  );
}

interface StickCountOptionProps {
  label: string;
  stickCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function StickCountOption({
  label,
  stickCount,
  isSelected,
  onPress,
}: StickCountOptionProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const value = useFormatter().formatCount(stickCount);
  const unit = t('results.rebar.stickUnit', { count: stickCount });

  return (
    <Touchable
      role="radio"
      label={t('results.labeledValue', { label, value: `${value} ${unit}` })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        getFieldFrameStyle(theme, isSelected, false),
        { flex: 1, justifyContent: 'space-between' },
        isSelected && { backgroundColor: theme.colors.accentTint },
      ]}
    >
      <Row gap={4} justify="space-between">
        <Text variant="label" color={isSelected ? 'accentText' : 'textMuted'}>
          {isSelected ? t('results.rebar.selected', { basis: label }) : label}
        </Text>
        {isSelected && <Icon glyph={CircleCheck} color="accentText" size={16} />}
      </Row>
      <QuantityText quantity={{ value, unit }} />
    </Touchable>
  );
}
