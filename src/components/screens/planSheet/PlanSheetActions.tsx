import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Download from 'lucide-react-native/icons/download';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import { createFileName } from '../../../utils/export/createFileName';
import type { PageContent } from '../../drawing/PageView';
import { ShareFailureNotice } from '../../shared/ShareFailureNotice';
import { useExport } from '../../shared/useExport';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { useShareImage } from '../../shared/useShareImage';
import { useShareTask } from '../../shared/useShareTask';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { PRINT_WIDTH_PX, PrintPage } from './PrintPage';

const PLAN_FORMATS = ['planPdf', 'planDxf'] as const;

interface PlanSheetActionsProps {
  job: Job;
  sheetNumber: number;
  content: PageContent;
}

/** The image holds the visible sheet. The PDF and the DXF hold every element of `job`. */
export function PlanSheetActions({
  job,
  sheetNumber,
  content,
}: PlanSheetActionsProps): ReactElement {
  const { t } = useTranslation();
  const isPaid = useAppSelector(selectIsPaid);
  const requirePaid = useRequirePaid();
  const exportJob = useExport(job);
  const shareImage = useShareImage();
  const printPageRef = useRef<View>(null);
  const { activeKey, failure, startTask } = useShareTask<'image' | (typeof PLAN_FORMATS)[number]>();

  function sharePage(): void {
    const fileName = createFileName(job.name, t('planSheet.imageFileName', { sheetNumber }));
    startTask('image', () => shareImage(printPageRef, fileName, PRINT_WIDTH_PX));
  }

  return (
    <ScreenFooter>
      <ShareFailureNotice failure={failure} />
      <Row isWrapping gap={8}>
        {PLAN_FORMATS.map((format) => {
          const label = t(`planSheet.${format}`);
          return (
            <Column key={format} style={{ flexGrow: 1 }}>
              <Button
                icon={isPaid ? Download : Lock}
                label={label}
                accessibilityLabel={isPaid ? label : t('share.locked', { label })}
                isBusy={activeKey === format}
                onPress={() =>
                  requirePaid('planSheets', () => startTask(format, () => exportJob(format)))
                }
              />
            </Column>
          );
        })}
        <Column style={{ flexGrow: 2 }}>
          <Button
            variant="primary"
            icon={Share}
            label={t('planSheet.shareImage')}
            isBusy={activeKey === 'image'}
            onPress={sharePage}
          />
        </Column>
      </Row>
      {activeKey === 'image' && <PrintPage ref={printPageRef} content={content} />}
    </ScreenFooter>
  );
}
