import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { Logo } from '../../ui/Logo';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { drawSamplePlan, PlanSheet } from './illustrationParts';

const TitleBlock = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 3px 12px 3px 6px;
  border-top-width: 1.5px;
  border-top-color: ${({ theme }) => theme.colors.canvasMuted};
`;

/** A plan sheet with a title block. */
export function PlanSheetsIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <PlanSheet style={{ width: 272, borderRadius: 4 }}>
      <DrawingCanvas
        height={148}
        accessibilityLabel={t('paywall.sampleJobs.foundation')}
        createDrawing={drawSamplePlan}
      />
      <TitleBlock>
        <Logo size={36} />
        <Column style={{ flex: 1 }}>
          <Text variant="captionStrong" color="canvasLine" allowFontScaling={false}>
            {t('paywall.sampleSheet.company')}
          </Text>
          <Text variant="caption" color="canvasMuted" allowFontScaling={false}>
            {t('paywall.sampleSheet.license')}
          </Text>
        </Column>
        <Text variant="number" color="rebar" allowFontScaling={false}>
          {t('paywall.sampleSheet.number')}
        </Text>
      </TitleBlock>
    </PlanSheet>
  );
}
