import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RiskRating } from '../../utils/api/generated/types.gen';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/tones';

export const RATING_TONES: Record<RiskRating, Tone> = {
  low: 'success',
  moderate: 'warning',
  high: 'error',
};

export function RiskBadge({ rating }: { rating: RiskRating }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={RATING_TONES[rating]} label={t(`weather.ratings.${rating}`)} />;
}
