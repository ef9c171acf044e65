import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flight } from '../../../utils/api/generated/types.gen';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

interface FlightRowProps {
  name: string;
  /** Null while the flight has an error. */
  flight: Flight | null;
  onPress: () => void;
}

/** A flight that is not selected, in a few words. */
export function FlightRow({ name, flight, onPress }: FlightRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactLength } = useFormatter();
  const summary = flight
    ? t('stepsEditor.summary', {
        count: flight.riserCount,
        width: formatCompactLength(flight.widthFt),
        support: t(`stepsEditor.supportTypes.${flight.supportType}`),
      })
    : t('stepsEditor.unfinished');
  return (
    <Card>
      <ListRow
        title={name}
        subtitle={summary}
        isExpanded={false}
        trailing={<Icon glyph={ChevronDown} color="textMuted" />}
        onPress={onPress}
      />
    </Card>
  );
}
