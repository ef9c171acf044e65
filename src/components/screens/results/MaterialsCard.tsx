import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Materials } from '../../../utils/takeoff/takeoff';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { SectionTitle } from '../../ui/SectionTitle';
import { QuantityRow } from './QuantityRow';

const MESH_SHEET_WIDTH_FT = 5;
const MESH_SHEET_LENGTH_FT = 10;

/** A line whose `amount` is 0 is not listed. */
type MaterialLine = ComponentProps<typeof QuantityRow> & { amount: number };

export function MaterialsCard({ materials }: { materials: Materials }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function createCountLine(label: string, count: number, detail?: string): MaterialLine {
    return { label, detail, amount: count, value: formatter.formatCount(count) };
  }

  const lines: MaterialLine[] = [
    ...materials.formBoards.map(({ boardName, lengthFt }) => ({
      label: t('results.materials.formBoard', { board: boardName.replace('x', '×') }),
      amount: lengthFt,
      ...formatter.formatLinearLength(lengthFt),
    })),
    createCountLine(t('results.materials.stakes'), materials.stakeCount),
    createCountLine(t('results.materials.chairs'), materials.chairCount),
    createCountLine(
      t('results.materials.mesh'),
      materials.meshSheetCount,
      t('results.materials.meshDetail', {
        width: formatter.formatCompactLength(MESH_SHEET_WIDTH_FT),
        length: formatter.formatCompactLength(MESH_SHEET_LENGTH_FT),
      }),
    ),
    createCountLine(t('results.materials.bolts'), materials.boltCount),
    {
      label: t('results.materials.gravel'),
      detail: t('results.materials.gravelDetail', {
        volume: formatter.formatVolume(materials.gravelYd).text,
      }),
      amount: materials.gravelTons,
      ...formatter.formatTons(materials.gravelTons),
    },
    {
      label: t('results.materials.vaporBarrier'),
      detail: t('results.materials.vaporBarrierDetail'),
      amount: materials.vaporBarrierSqFt,
      ...formatter.formatArea(materials.vaporBarrierSqFt),
    },
  ];
  const listedLines = lines.filter(({ amount }) => amount > 0);

  if (listedLines.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('results.materials.title')}</SectionTitle>
      <ListCard>
        {listedLines.map(({ label, detail, value, unit }) => (
          <QuantityRow key={label} label={label} detail={detail} value={value} unit={unit} />
        ))}
      </ListCard>
    </>
  );
}
