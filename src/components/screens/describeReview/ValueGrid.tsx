import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { Formatter } from '../../../utils/i18n/createFormatter';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';
import type { Choice, DraftValue } from '../../../utils/job/spoken/listDraftValues';
import { useFormatter } from '../../ui/FormatterContext';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useScaledWindowWidth } from '../../ui/useTextScale';
import { getValueLabel } from './getValueLabel';

/** Below this scaled window width, three labels do not fit side by side. */
const MIN_THREE_COLUMN_WIDTH = 340;

const AssumedPanel = styled.View`
  gap: 6px;
  padding: 10px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.riskModerateFill};
`;

function formatChoice(path: string, choice: Choice, t: TFunction): string {
  if (typeof choice === 'number') return t('foundationEditor.wall', { number: choice + 1 });
  if (path === 'layout.isClosed') return t(`describeReview.choices.${choice ? 'closed' : 'open'}`);
  switch (choice) {
    case null:
    case false:
      return t('common.none');
    case true:
      return t('describeReview.choices.included');
    case 'left':
    case 'right':
      return t(`elementEditor.${choice}`);
    case 'round':
    case 'square':
      return t(`pierEditor.shapes.${choice}`);
    case 'solid':
    case 'onGrade':
      return t(`stepsEditor.supportTypes.${choice}`);
    default:
      return choice;
  }
}

function formatValue(value: DraftValue, t: TFunction, formatter: Formatter): string {
  if ('choice' in value) return formatChoice(value.path, value.choice, t);
  const { value: amount, rule } = value.field;
  // The only empty field that is listed is the offset of a pop.
  return amount === null
    ? t('foundationEditor.centered')
    : formatter.formatField(amount, rule.kind);
}

interface ValueGridProps {
  draft: ElementDraft;
  values: readonly DraftValue[];
}

function ValueCells({ draft, values }: ValueGridProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const width = useScaledWindowWidth() < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.3%';
  return (
    <Row isWrapping align="flex-end" style={{ rowGap: 8 }}>
      {values.map((value) => {
        const label = getValueLabel(draft, value.path, t);
        if (label === null) return null;
        const text = formatValue(value, t, formatter);
        const labelKey = value.isAssumed ? 'describeReview.assumedValue' : 'describeReview.value';
        return (
          <Column
            key={value.path}
            accessible
            role="group"
            aria-label={t(labelKey, { label, value: text })}
            style={{ width, paddingRight: 4 }}
          >
            <Text variant="caption" color={value.isAssumed ? 'riskModerate' : 'textMuted'}>
              {label}
            </Text>
            <Text variant="button">{text}</Text>
          </Column>
        );
      })}
    </Row>
  );
}

/** The values that the user gave, then the defaults that stand in for the rest. */
export function ValueGrid({ draft, values }: ValueGridProps): ReactElement {
  const { t } = useTranslation();
  const givenValues = values.filter(({ isAssumed }) => !isAssumed);
  const assumedValues = values.filter(({ isAssumed }) => isAssumed);
  return (
    <>
      {givenValues.length > 0 && (
        <Column style={{ paddingHorizontal: 10 }}>
          <ValueCells draft={draft} values={givenValues} />
        </Column>
      )}
      {assumedValues.length > 0 && (
        <AssumedPanel>
          <Text variant="label" color="riskModerate">
            {t('describeReview.assumed')}
          </Text>
          <ValueCells draft={draft} values={assumedValues} />
        </AssumedPanel>
      )}
    </>
  );
}
