import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPriceUnit, MATERIAL_BASES } from '../../../utils/budget/priceUnits';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { ScreenContent } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { StatusView } from '../../ui/StatusView';
import { SCREEN_MARGIN } from '../../ui/theme';
import { LockedRows } from './LockedRows';

const PREVIEW_MATERIALS = ['concrete_yd', 'short_load_fee', 'rebar_stick_4', 'form_lf'] as const;

export function LockedPriceBook({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useFormatter();
  const rows = PREVIEW_MATERIALS.map((material) => ({
    title: t(`budget.materials.${material}`),
    detail: t(`priceBook.per.${getPriceUnit(MATERIAL_BASES[material], unitSystem)}`),
  }));

  return (
    <>
      <ScreenContent>
        <StatusView
          icon={Tag}
          title={t('priceBook.locked.title')}
          message={t('priceBook.locked.message')}
        />
        <LockedRows rows={rows} />
      </ScreenContent>
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 }}>
        <Button
          variant="primary"
          icon={Lock}
          label={t('priceBook.locked.action')}
          onPress={onUnlock}
        />
      </Column>
    </>
  );
}
