import Table from 'lucide-react-native/icons/table';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SAMPLE_ELEMENTS } from '../../../utils/drawing/sampleElements';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PlanSheet, TitleStrip } from './illustrationParts';

interface SampleFileProps {
  format: 'csv' | 'pdf' | 'dxf';
  side: -1 | 0 | 1;
  children: ReactNode;
}

function SampleFile({ format, side, children }: SampleFileProps): ReactElement {
  const { t } = useTranslation();
  const isCenter = side === 0;
  return (
    <PlanSheet style={{ transform: [{ rotate: `${side * 6}deg` }] }}>
      <Column
        align="center"
        justify="center"
        style={{ height: isCenter ? 130 : 100, minWidth: 80 }}
      >
        {children}
      </Column>
      <TitleStrip style={{ justifyContent: 'center' }}>
        <Text variant="number" color={isCenter ? 'rebar' : 'canvasLine'} allowFontScaling={false}>
          {t(`paywall.sampleFiles.${format}`)}
        </Text>
      </TitleStrip>
    </PlanSheet>
  );
}

/** A job as three exported files. */
export function ExportsIllustration(): ReactElement {
  return (
    <Row gap={12}>
      <SampleFile format="csv" side={-1}>
        <Icon glyph={Table} color="canvasMuted" size={44} />
      </SampleFile>
      <SampleFile format="pdf" side={0}>
        <ElementThumbnail element={SAMPLE_ELEMENTS.slab} size={104} />
      </SampleFile>
      <SampleFile format="dxf" side={1}>
        <ElementThumbnail element={SAMPLE_ELEMENTS.foundation} size={80} />
      </SampleFile>
    </Row>
  );
}
