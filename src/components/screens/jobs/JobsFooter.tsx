import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useImportJob } from './useImportJob';

export function JobsFooter({ onNewJob }: { onNewJob: () => void }): ReactElement {
  const { t } = useTranslation();
  const { startImport, isImporting, failureMessage, dismissFailure } = useImportJob();

  return (
    <Column gap={8} style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 }}>
      {failureMessage !== null && (
        <Banner
          tone="error"
          message={failureMessage}
          actions={[
            { label: t('jobs.import.pickAnother'), onPress: startImport },
            { label: t('common.close'), onPress: dismissFailure },
          ]}
        />
      )}
      <Row gap={8} align="stretch">
        <Button
          icon={Import}
          label={t('jobs.import.label')}
          accessibilityLabel={t('jobs.import.accessibilityLabel')}
          isBusy={isImporting}
          onPress={startImport}
        />
        <Button
          variant="primary"
          flex={1}
          icon={Plus}
          label={t('jobs.newJob')}
          onPress={onNewJob}
        />
      </Row>
    </Column>
  );
}
