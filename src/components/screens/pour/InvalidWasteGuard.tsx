import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { useFormatter } from '../../ui/FormatterContext';

interface InvalidWasteGuardProps {
  isInvalid: boolean;
  /** The waste that the pour's order uses while the typed value is invalid. */
  storedWastePct: number;
  onEdit: () => void;
}

/** Asks before any back action removes the screen, which would discard an invalid waste. */
export function InvalidWasteGuard({
  isInvalid,
  storedWastePct,
  onEdit,
}: InvalidWasteGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isInvalid, ({ data }) => setPendingAction(data.action));

  function resumeEditing(): void {
    setPendingAction(null);
    onEdit();
  }

  if (!pendingAction) return null;
  const waste = formatPercent(storedWastePct);
  return (
    <ConfirmSheet
      title={t('pours.invalidWaste.title')}
      message={t('pours.invalidWaste.message', { waste })}
      confirmLabel={t('pours.invalidWaste.leave', { waste })}
      cancelLabel={t('pours.invalidWaste.edit')}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={resumeEditing}
    />
  );
}
