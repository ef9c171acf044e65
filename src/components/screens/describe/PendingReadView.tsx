import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingRead } from '../../../state/describe/describeState';
import { Button } from '../../ui/Button';
import { ScreenContent, ScreenFooter } from '../../ui/Screen';
import { StatusView } from '../../ui/StatusView';
import { DescriptionCard } from './DescriptionCard';

interface PendingReadViewProps {
  read: PendingRead;
  onReview: () => void;
}

export function PendingReadView({ read, onReview }: PendingReadViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenContent>
        <StatusView
          icon={ListChecks}
          title={t('describe.pending.title', { count: read.elements.length })}
          message={t('describe.pending.message')}
        />
        <DescriptionCard label={t('describe.yourDescription')} text={read.transcript} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="primary"
          label={t('describe.pending.action')}
          trailingIcon={ArrowRight}
          onPress={onReview}
        />
      </ScreenFooter>
    </>
  );
}
