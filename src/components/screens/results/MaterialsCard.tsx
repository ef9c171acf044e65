import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ElementTakeoff } from '../../../utils/takeoff/takeoff';
import { listMaterialFigures } from '../../../utils/takeoff/working/listMaterialFigures';
import { FiguresCard } from './FiguresCard';
import { useWorkingContext } from './working/useWorkingContext';

export function MaterialsCard({
  elements,
}: {
  elements: readonly ElementTakeoff[];
}): ReactElement | null {
  const { t } = useTranslation();
  const context = useWorkingContext();
  const formedElements = elements.filter(({ type }) => type === 'slab' || type === 'foundation');

  // The card of a lone foundation already lists every material.
  if (formedElements.length === 1 && formedElements[0]?.type === 'foundation') return null;
  return (
    <FiguresCard
      title={t(elements.length > 1 ? 'results.materials.jobTitle' : 'results.materials.title')}
      figures={listMaterialFigures(elements, context)}
    />
  );
}
