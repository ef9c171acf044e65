import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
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
  /** Null if the draft has no results to share. */
  onShare: (() => void) | null;
  onReplace: () => void;
  onClose: () => void;
}

export function ReplaceDraftSheet({
  draftName,
  onKeep,
  onShare,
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
      {onShare && <Button icon={Share} label={t('jobs.shareFirst')} onPress={onShare} />}
      <Button variant="destructive" label={t('jobs.replace')} onPress={onReplace} />
    </Sheet>
  );
}
