import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import type { LegForm } from '../../../utils/job/forms/legForm';
import { NumberField } from '../../shared/form/NumberFieldRow';
import type { SheetAction } from '../../ui/ActionSheet';
import { getFieldFrameStyle } from '../../ui/fieldFrame';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { EntryRow } from './EntryRow';

interface LegRowProps {
  /** The leg's path in the form. */
  path: string;
  index: number;
  name: string;
  turn: LegForm['turn'];
  /** Given for the last leg, where it takes the turn's position and stays in view above the keypad. */
  addButton?: ReactElement;
  actions: readonly SheetAction[];
  onTurnChange: (turn: LegForm['turn']) => void;
}

/** A length, and the turn that follows it. */
export function LegRow({
  path,
  index,
  name,
  turn,
  addButton,
  actions,
  onTurnChange,
}: LegRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const lengthField = { path: `${path}.length`, label: t('elementEditor.length'), name, flex: 5 };
  const angleField = {
    path: `${path}.angle`,
    label: t('elementEditor.turn'),
    name: t('elementEditor.turnAngle', { name }),
    flex: 3.5,
  };

  return (
    <EntryRow index={index} name={name} fields={[lengthField, angleField]} actions={actions}>
      <NumberField {...lengthField} />
      {addButton ?? (
        <Touchable
          label={t(`elementEditor.turnDirection.${turn}`, { name })}
          onPress={() => onTurnChange(turn === 'left' ? 'right' : 'left')}
          style={[
            getFieldFrameStyle(theme, false, false),
            { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4, minWidth: 54 },
          ]}
        >
          <Icon glyph={turn === 'left' ? CornerUpLeft : CornerUpRight} />
          <Text variant="label" color="textMuted">
            {t(`elementEditor.${turn}`)}
          </Text>
        </Touchable>
      )}
      <NumberField {...angleField} />
    </EntryRow>
  );
}
