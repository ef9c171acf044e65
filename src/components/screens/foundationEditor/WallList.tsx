import type { ReactElement } from 'react';
import { findWallIndex } from '../../../utils/job/forms/foundation/layoutPaths';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { PopFields } from './PopFields';
import type { LayoutProps } from './tabProps';
import { WallFields } from './WallFields';
import { WallSummaryRow } from './WallSummaryRow';

interface WallListProps extends LayoutProps {
  selectedIndex: number | null;
  onSelect: (wallIndex: number) => void;
}

/** One row per wall. The selected wall and any wall with an error show their fields. */
export function WallList({ selectedIndex, onSelect, ...props }: WallListProps): ReactElement {
  const { fields, getVisibleError } = useKeypadFormContext();
  const { layout, params } = props;
  const invalidIndexes = Object.keys(fields).filter(getVisibleError).map(findWallIndex);

  return (
    <ListCard>
      {params.segments.map((segment, index) => {
        const isExpanded = index === selectedIndex || invalidIndexes.includes(index);
        const hasWallFields = isExpanded && layout.shape === 'walls';
        const hasPopFields = isExpanded && segment.pops.length > 0;
        return (
          <Column key={index}>
            {!hasWallFields && (
              <WallSummaryRow
                shape={layout.shape}
                index={index}
                segment={segment}
                hasTurn={params.isClosed || index < params.segments.length - 1}
                isSelected={index === selectedIndex}
                onPress={() => onSelect(index)}
              />
            )}
            {(hasWallFields || hasPopFields) && (
              <Column gap={8} style={{ paddingHorizontal: 12, paddingVertical: 8 }}>
                {hasWallFields && <WallFields {...props} wallIndex={index} />}
                <PopFields {...props} wallIndex={index} />
              </Column>
            )}
          </Column>
        );
      })}
    </ListCard>
  );
}
