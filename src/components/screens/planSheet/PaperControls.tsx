import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  paperSizeChanged,
  paperStyleChanged,
  selectPaperSize,
  selectPaperStyle,
} from '../../../state/settings/settingsSlice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';

const PAPER_STYLES = ['blueprint', 'white'] as const;
const PAPER_SIZES = ['letter', 'tabloid'] as const;

export function PaperControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const paperStyle = useAppSelector(selectPaperStyle);
  const paperSize = useAppSelector(selectPaperSize);
  return (
    <Row isWrapping gap={8}>
      <Column style={{ flexGrow: 1 }}>
        <SegmentedControl
          label={t('planSheet.paperStyle.label')}
          options={PAPER_STYLES.map((value) => ({
            value,
            label: t(`planSheet.paperStyle.${value}`),
          }))}
          value={paperStyle}
          onChange={(value) => dispatch(paperStyleChanged(value))}
        />
      </Column>
      <Column style={{ flexGrow: 1 }}>
        <SegmentedControl
          label={t('planSheet.paperSize.label')}
          options={PAPER_SIZES.map((value) => ({
            value,
            label: t(`planSheet.paperSize.${value}`),
          }))}
          value={paperSize}
          onChange={(value) => dispatch(paperSizeChanged(value))}
        />
      </Column>
    </Row>
  );
}
