import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface SheetPagerProps {
  name: string;
  sheetIndex: number;
  sheetCount: number;
  onChange: (sheetIndex: number) => void;
}

export function SheetPager({
  name,
  sheetIndex,
  sheetCount,
  onChange,
}: SheetPagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row style={{ padding: 2 }}>
        <IconButton
          label={t('planSheet.previous')}
          icon={ChevronLeft}
          isDisabled={sheetIndex === 0}
          onPress={() => onChange(sheetIndex - 1)}
        />
        <Column flex={1} aria-live="polite">
          <Text variant="title" align="center" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {t('planSheet.position', { sheetNumber: sheetIndex + 1, sheetCount })}
          </Text>
        </Column>
        <IconButton
          label={t('planSheet.next')}
          icon={ChevronRight}
          isDisabled={sheetIndex === sheetCount - 1}
          onPress={() => onChange(sheetIndex + 1)}
        />
      </Row>
    </Card>
  );
}
