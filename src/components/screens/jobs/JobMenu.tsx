import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';

interface JobMenuProps {
  jobName: string;
  onDuplicate: () => void;
  onCopyToDraft: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function JobMenu({
  jobName,
  onDuplicate,
  onCopyToDraft,
  onDelete,
  onClose,
}: JobMenuProps): ReactElement {
  const { t } = useTranslation();
  const isPaid = useAppSelector(selectIsPaid);
  const actions: SheetAction[] = [
    ...(isPaid ? [] : [{ label: t('jobs.copyToDraft'), icon: Copy, onPress: onCopyToDraft }]),
    { label: t('jobEditor.duplicate'), icon: isPaid ? Copy : Lock, onPress: onDuplicate },
    { label: t('jobEditor.delete'), icon: Trash, onPress: onDelete, isDestructive: true },
  ];
  return <ActionSheet title={jobName} actions={actions} onClose={onClose} />;
}
