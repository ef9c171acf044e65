import type { ReactElement } from 'react';
import type { Figure } from '../../../utils/takeoff/working/working';
import { ListCard } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { QuantityRow } from './QuantityRow';

interface FiguresCardProps {
  title: string;
  figures: readonly Figure[];
}

export function FiguresCard({ title, figures }: FiguresCardProps): ReactElement | null {
  if (figures.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>
        {figures.map((figure) => (
          <QuantityRow key={figure.working.title} {...figure} />
        ))}
      </ListCard>
    </>
  );
}
