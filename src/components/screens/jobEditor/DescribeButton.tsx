import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import type { RootNavigation } from '../../navigation/routes';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { Button } from '../../ui/Button';

interface DescribeButtonProps {
  jobId: string;
  /** Returns whether the job can take one more element. */
  checkAddition: () => boolean;
}

export function DescribeButton({ jobId, checkAddition }: DescribeButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isPaid = useAppSelector(selectIsPaid);
  const requirePaid = useRequirePaid();

  function openDescribeScreen(): void {
    if (checkAddition()) navigation.navigate('Describe', { jobId });
  }

  return (
    <Button
      icon={isPaid ? Mic : Lock}
      label={t('jobEditor.describeJob')}
      onPress={() => requirePaid('describeJob', openDescribeScreen)}
    />
  );
}
