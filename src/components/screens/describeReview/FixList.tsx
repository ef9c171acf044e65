import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { describeFormError } from '../../../utils/job/forms/describeFormError';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';
import type { FormState } from '../../../utils/job/forms/formReader';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { LIST_ROW_STYLE } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getValueLabel } from './getValueLabel';

interface FixListProps {
  draft: ElementDraft;
  state: FormState;
  onPress: () => void;
}

/** One row for each missing or invalid value. */
export function FixList({ draft, state, onPress }: FixListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();

  const messages = Object.entries(state.errors).map(([path, error]) => {
    const label = getValueLabel(draft, path, t) ?? t('foundationEditor.outline');
    if (error.code === 'required') return t('describeReview.missing', { name: label });
    const field = state.fields[path];
    const name =
      field && field.value !== null
        ? t('describeReview.invalid', {
            name: label,
            value: formatter.formatField(field.value, field.rule.kind),
          })
        : label;
    return describeFormError({ error, name, rule: field?.rule }, t, formatter);
  });

  return (
    <>
      {[...new Set(messages)].map((message) => (
        <Touchable
          key={message}
          label={message}
          onPress={onPress}
          style={[
            LIST_ROW_STYLE,
            {
              gap: 8,
              paddingHorizontal: 10,
              borderRadius: 12,
              backgroundColor: colors.riskHighFill,
            },
          ]}
        >
          <Icon glyph={CircleAlert} color="riskHigh" size={20} />
          <Text variant="bodyStrong" color="riskHigh" style={{ flex: 1 }}>
            {message}
          </Text>
          <Icon glyph={ChevronRight} color="riskHigh" size={20} />
        </Touchable>
      ))}
    </>
  );
}
