import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { LoadGroup } from '../../../utils/takeoff/order/order';
import { Row } from '../../ui/Stack';

const MAX_BAR_COUNT = 12;

const Track = styled.View`
  flex: 1;
  height: 10px;
  overflow: hidden;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.canvasTrack};
`;

const Fill = styled.View`
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

interface LoadBarsProps {
  loads: readonly LoadGroup[];
  truckCapacityYd: number;
}

/** One bar per truck, filled to its load. Only the last `MAX_BAR_COUNT` trucks are drawn. */
export function LoadBars({ loads, truckCapacityYd }: LoadBarsProps): ReactElement {
  const truckLoadsYd = loads
    .flatMap(({ loadYd, truckCount }) => Array.from({ length: truckCount }, () => loadYd))
    .slice(-MAX_BAR_COUNT);

  return (
    <Row gap={4} aria-hidden>
      {truckLoadsYd.map((loadYd, index) => (
        <Track key={index}>
          <Fill style={{ width: `${(100 * loadYd) / truckCapacityYd}%` }} />
        </Track>
      ))}
    </Row>
  );
}
