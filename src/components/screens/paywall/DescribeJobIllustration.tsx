import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { SAMPLE_ELEMENTS } from '../../../utils/drawing/sampleElements';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PlanSheet, TitleStrip } from './illustrationParts';

const WAVEFORM_HEIGHTS_PT = [8, 18, 30, 14, 36, 24, 10, 28, 16, 6];

const WaveformBar = styled.View`
  width: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.rebar};
`;

/** A spoken description beside the slab that it becomes. */
export function DescribeJobIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={8}>
      <PlanSheet style={{ width: 142, padding: 12, gap: 10, borderBottomLeftRadius: 2 }}>
        <Row gap={4}>
          <Icon glyph={Mic} color="canvasLine" size={30} />
          {WAVEFORM_HEIGHTS_PT.map((height, index) => (
            <WaveformBar key={index} style={{ height }} />
          ))}
        </Row>
        <Text variant="captionStrong" color="canvasLine" allowFontScaling={false}>
          {t('paywall.sampleDescription')}
        </Text>
      </PlanSheet>
      <Icon glyph={ArrowRight} color="rebar" size={22} />
      <PlanSheet>
        <Column align="center">
          <ElementThumbnail element={SAMPLE_ELEMENTS.slab} size={104} />
        </Column>
        <TitleStrip style={{ justifyContent: 'center' }}>
          <Text variant="captionStrong" color="canvasLine" allowFontScaling={false}>
            {t('paywall.sampleJobs.slab')}
          </Text>
        </TitleStrip>
      </PlanSheet>
    </Row>
  );
}
