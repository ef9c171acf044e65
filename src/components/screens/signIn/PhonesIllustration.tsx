import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { SAMPLE_ELEMENTS } from '../../../utils/drawing/sampleElements';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';

const Phone = styled.View`
  width: 116px;
  padding: 8px 8px 14px 4px;
  border: 2px solid ${({ theme }) => theme.colors.canvasLine};
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

const Bar = styled.View`
  height: 5px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.canvasTrack};
`;

function JobListPhone({ rotationDeg }: { rotationDeg: number }): ReactElement {
  return (
    <Phone style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
      <Bar style={{ width: 30, alignSelf: 'center', marginLeft: 4, marginBottom: 6 }} />
      {Object.values(SAMPLE_ELEMENTS).map((element) => (
        <Row key={element.type} gap={2}>
          <ElementThumbnail element={element} size={48} />
          <Column flex={1} gap={5}>
            <Bar />
            <Bar style={{ width: '55%' }} />
          </Column>
        </Row>
      ))}
    </Phone>
  );
}

/** Two phones with the same list of jobs. */
export function PhonesIllustration(): ReactElement {
  return (
    <Row gap={14} style={{ paddingVertical: 12 }}>
      <JobListPhone rotationDeg={-4} />
      <Icon glyph={ArrowLeftRight} color="accent" size={28} />
      <JobListPhone rotationDeg={4} />
    </Row>
  );
}
