import Braces from 'lucide-react-native/icons/braces';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import { selectPaperSize } from '../../../state/settings/settingsSlice';
import type { ExportFormat } from '../../../utils/export/exportFormats';
import { ShareFailureNotice } from '../../shared/ShareFailureNotice';
import type { ShareFailure } from '../../shared/useShareTask';
import { ListCard } from '../../ui/Card';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

const FORMAT_ICONS: Record<ExportFormat, IconGlyph> = {
  planPdf: DraftingCompass,
  planDxf: Layers,
  takeoffPdf: FileText,
  takeoffCsv: Table,
  jobJson: Braces,
};
const PLAN_FORMATS: ExportFormat[] = ['planPdf', 'planDxf'];
const TAKEOFF_FORMATS: ExportFormat[] = ['takeoffPdf', 'takeoffCsv', 'jobJson'];

const IconTile = styled.View`
  padding: 11px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

interface ExportSheetProps {
  activeFormat: ExportFormat | null;
  failure: ShareFailure | null;
  onFormatPress: (format: ExportFormat) => void;
  onClose: () => void;
}

export function ExportSheet({
  activeFormat,
  failure,
  onFormatPress,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPaid = useAppSelector(selectIsPaid);
  const paperSize = t(`planSheet.paperSize.${useAppSelector(selectPaperSize)}`);

  function renderRow(format: ExportFormat): ReactElement {
    const isActive = format === activeFormat;
    const title = t(`share.export.${format}.title`);
    return (
      <ListRow
        key={format}
        title={title}
        subtitle={
          isActive ? t('share.preparing') : t(`share.export.${format}.detail`, { paperSize })
        }
        accessibilityLabel={isPaid ? undefined : t('share.locked', { label: title })}
        leading={
          <IconTile>
            <Icon glyph={FORMAT_ICONS[format]} color="canvasLine" />
          </IconTile>
        }
        trailing={
          isActive ? (
            <ActivityIndicator color={colors.accentText} aria-label={t('share.preparing')} />
          ) : (
            <Icon glyph={isPaid ? Share : Lock} color="textMuted" size={20} />
          )
        }
        onPress={() => onFormatPress(format)}
      />
    );
  }

  return (
    <Sheet title={t('share.export.title')} onClose={onClose}>
      <ShareFailureNotice failure={failure} />
      <ListCard>{PLAN_FORMATS.map(renderRow)}</ListCard>
      <ListCard>{TAKEOFF_FORMATS.map(renderRow)}</ListCard>
    </Sheet>
  );
}
