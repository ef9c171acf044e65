import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/sessionSelectors';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ReplaceDraftSheetProps {
  draftName: string;
  onKeep: () => void;
  onReplace: () => void;
  onClose: () => void;
}

export function ReplaceDraftSheet({
  draftName,
  onKeep,
  onReplace,
  onClose,
}: ReplaceDraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const isTrialUsed = useAppSelector((state) => selectAccount(state)?.trialUsed);

  return (
    <Sheet title={t('jobs.replaceTitle')} onClose={onClose}>
      <Text color="textMuted" style={{ marginBottom: 6 }}>
        {t('jobs.replaceMessage', { name: draftName })}
      </Text>
      <Button
        variant="primary"
        icon={Lock}
        label={t(isTrialUsed ? 'jobs.keepWithSubscription' : 'jobs.keepWithTrial')}
        onPress={onKeep}
      />
      <Button variant="destructive" label={t('jobs.replace')} onPress={onReplace} />
    </Sheet>
  );
}
