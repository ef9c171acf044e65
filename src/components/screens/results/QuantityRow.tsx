import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTotal, joinAmount } from '../../../utils/takeoff/working/formatWorking';
import type { Figure } from '../../../utils/takeoff/working/working';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { LIST_ROW_STYLE } from '../../ui/ListRow';
import { QuantityText } from '../../ui/QuantityText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WorkingButton } from './working/WorkingButton';

/** A row that opens its working. A screen reader reads it as "Form board, 2×4: 100 lf". */
export function QuantityRow({ working, detail }: Figure): ReactElement {
  const { t } = useTranslation();
  const total = formatTotal(working, useFormatter());
  const phrase = t('results.labeledValue', { label: working.title, value: joinAmount(total) });

  return (
    <WorkingButton
      label={detail ? `${phrase}, ${detail}` : phrase}
      working={working}
      style={[LIST_ROW_STYLE, { paddingRight: 8 }]}
    >
      <Column flex={1}>
        <Row gap={4}>
          <Text style={{ flex: 1 }}>{working.title}</Text>
          <QuantityText quantity={total} />
          <Icon glyph={ChevronRight} color="textMuted" size={16} />
        </Row>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
    </WorkingButton>
  );
}
