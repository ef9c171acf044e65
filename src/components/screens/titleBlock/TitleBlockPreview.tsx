import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { styled } from 'styled-components/native';
import { useAppSelector } from '../../../state/hooks';
import { selectLogo, selectTitleBlock } from '../../../state/titleBlock/titleBlockSelectors';
import { WHITE_PAPER } from '../../../utils/drawing/sheet/palettes';
import { useServices } from '../../shared/ServicesContext';
import { CanvasPanel } from '../../ui/CanvasPanel';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const LOGO_SIZE = 64;

const Paper = styled.View`
  padding: 6px;
  border-radius: 3px;
  background-color: ${WHITE_PAPER.paper};
`;

const Frame = styled.View`
  border: 1.5px solid ${WHITE_PAPER.line};
`;

const LogoPlaceholder = styled.View`
  width: ${LOGO_SIZE}px;
  height: ${LOGO_SIZE}px;
  align-items: center;
  justify-content: center;
  border: 1px dashed ${WHITE_PAPER.muted};
  border-radius: 6px;
`;

const Cell = styled.View<{ $flex: number; $hasLeftRule?: boolean }>`
  flex: ${({ $flex }) => $flex};
  padding: 6px 10px;
  border-color: ${WHITE_PAPER.line};
  border-top-width: 1px;
  border-left-width: ${({ $hasLeftRule }) => ($hasLeftRule ? 1 : 0)}px;
`;

function CellText({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <>
      <Text variant="label" numberOfLines={1} style={{ color: WHITE_PAPER.muted }}>
        {label}
      </Text>
      <Text variant="captionStrong" numberOfLines={1} style={{ color: WHITE_PAPER.line }}>
        {value || '—'}
      </Text>
    </>
  );
}

/** Has the colors of white paper in both color schemes. */
export function TitleBlockPreview(): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { company, licenseNumber, drawnBy } = useAppSelector(selectTitleBlock);
  const logo = useAppSelector(selectLogo);

  return (
    <CanvasPanel role="group" aria-label={t('titleBlock.preview.label')}>
      <Paper>
        <Frame>
          <Row gap={12} padding={10}>
            {logo ? (
              <Image
                aria-label={t('titleBlock.logo.image')}
                source={{ uri: fileStore.getUri(logo.fileName) }}
                resizeMode="contain"
                style={{ width: LOGO_SIZE, height: LOGO_SIZE }}
              />
            ) : (
              <LogoPlaceholder>
                <Text variant="label" style={{ color: WHITE_PAPER.muted }}>
                  {t('titleBlock.preview.logo')}
                </Text>
              </LogoPlaceholder>
            )}
            <Column flex={1}>
              <Text
                variant="title"
                numberOfLines={4}
                style={{
                  color: company ? WHITE_PAPER.line : WHITE_PAPER.muted,
                  textTransform: 'uppercase',
                }}
              >
                {company || t('titleBlock.preview.company')}
              </Text>
              {licenseNumber !== '' && (
                <Text variant="caption" numberOfLines={2} style={{ color: WHITE_PAPER.muted }}>
                  {t('titleBlock.preview.license', { licenseNumber })}
                </Text>
              )}
            </Column>
          </Row>
          <Row align="stretch">
            <Cell $flex={2}>
              <CellText label={t('titleBlock.preview.drawnBy')} value={drawnBy} />
            </Cell>
            <Cell $flex={1} $hasLeftRule>
              <CellText
                label={t('titleBlock.preview.sheet')}
                value={t('titleBlock.preview.sheetNumber')}
              />
            </Cell>
          </Row>
        </Frame>
      </Paper>
    </CanvasPanel>
  );
}
