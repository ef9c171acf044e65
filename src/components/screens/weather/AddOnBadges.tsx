import Droplets from 'lucide-react-native/icons/droplets';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tent from 'lucide-react-native/icons/tent';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddOn, ForecastDay } from '../../../utils/api/generated/types.gen';
import { Badge } from '../../ui/Badge';
import type { IconGlyph } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { needsNoProtection } from './describeDay';

const ADD_ON_ICONS: Record<AddOn, IconGlyph> = {
  blankets: Layers,
  accelerator: FastForward,
  retarder: Hourglass,
  evaporationRetarder: Droplets,
  windbreak: Wind,
  tenting: Tent,
};

export function AddOnBadges({ day }: { day: ForecastDay }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap={6}>
      {needsNoProtection(day) && <Badge icon={ShieldCheck} label={t('weather.noAddOns')} />}
      {day.addOns.map((addOn) => (
        <Badge key={addOn} icon={ADD_ON_ICONS[addOn]} label={t(`weather.addOns.${addOn}`)} />
      ))}
    </Row>
  );
}
