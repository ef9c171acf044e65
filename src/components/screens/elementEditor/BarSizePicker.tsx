import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BarSize } from '../../../utils/api/generated/types.gen';
import { zBarSize } from '../../../utils/api/generated/zod.gen';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface BarSizePickerProps {
  /** Null is no rebar. */
  value: BarSize | null;
  onChange: (barSize: BarSize | null) => void;
}

export function BarSizePicker({ value, onChange }: BarSizePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('elementEditor.barSize')}
      options={[
        { value: null, label: t('common.none') },
        ...zBarSize.options.map((barSize) => ({ value: barSize, label: barSize })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
