import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import {
  formatAmount,
  formatTotal,
  joinAmount,
} from '../../../../utils/takeoff/working/formatWorking';
import type { Working } from '../../../../utils/takeoff/working/working';
import { ListCard } from '../../../ui/Card';
import { useFormatter } from '../../../ui/FormatterContext';
import { QuantityText } from '../../../ui/QuantityText';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Sheet } from '../../../ui/Sheet';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS } from '../../../ui/theme';
import { WorkingRow } from './WorkingRow';

const TotalBar = styled(Row)`
  padding: 10px 14px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

interface WorkingSheetProps {
  working: Working;
  onClose: () => void;
}

export function WorkingSheet({ working, onClose }: WorkingSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title, unit, sections, relatedFigures, note } = working;
  const total = formatTotal(working, formatter);
  const totalLabel =
    working.totalLabel ?? t(unit === 'linearLength' ? 'working.roundedUp' : 'working.total');

  return (
    <Sheet title={title} onClose={onClose}>
      {note && <Text color="textMuted">{note}</Text>}
      {sections.map((section, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {section.title && <SectionTitle>{section.title}</SectionTitle>}
          <ListCard>
            {section.lines.map(({ label, formula, amount }, lineIndex) => (
              <WorkingRow
                key={lineIndex}
                label={label}
                formula={formula}
                text={joinAmount(formatAmount(amount, unit, formatter))}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <TotalBar
        accessible
        role="group"
        aria-label={t('results.labeledValue', { label: totalLabel, value: joinAmount(total) })}
        isWrapping
        justify="space-between"
      >
        <Text variant="label" color="canvasMuted">
          {totalLabel}
        </Text>
        <QuantityText
          quantity={total}
          variant="heading"
          color="canvasLine"
          unitColor="canvasMuted"
        />
      </TotalBar>
      {relatedFigures && (
        <ListCard>
          {relatedFigures.map((figure) => (
            <WorkingRow key={figure.label} {...figure} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
