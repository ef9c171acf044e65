import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsUnderReview } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';
import { upsertElement } from '../../../utils/job/upsertElement';
import { validateJobLimits } from '../../../utils/takeoff/validateJobLimits';
import { KeypadFormLayout } from '../../shared/form/KeypadFormLayout';
import type { KeypadForm } from '../../shared/form/useKeypadForm';
import { PourPicker } from '../../shared/PourPicker';
import { useServices } from '../../shared/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Snackbar } from '../../ui/Snackbar';
import { Column } from '../../ui/Stack';
import { SCREEN_MARGIN } from '../../ui/theme';
import type { EditorActions } from './editorProps';
import { OrderBar } from './OrderBar';

interface EditorFrameProps {
  draft: ElementDraft;
  job: Job;
  /** Null while the form has an error. */
  element: JobElement | null;
  actions: EditorActions;
  keypadForm: KeypadForm;
  renderDrawing: (height: number) => ReactNode;
  /** Stays above the order while the keypad is hidden, and otherwise scrolls after `children`. */
  pinnedControl?: ReactNode;
  /** Rendered in the header, before Done. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** What every element editor shares: the header with Done, the drawing, the order and the keypad. */
export function EditorFrame({
  draft,
  job,
  element,
  actions,
  keypadForm,
  renderDrawing,
  pinnedControl,
  headerAction,
  children,
}: EditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { haptics } = useServices();
  const [refusal, setRefusal] = useState<{ element: JobElement; message: string } | null>(null);

  const { undoOffer } = actions;
  const { fields, focusedPath } = keypadForm;
  const isKeypadOpen = focusedPath !== null && focusedPath in fields;
  const hasPourChoice = job.elements.some(({ id }) => id !== draft.id);

  // The review has already named the errors, so the editor opens on the first of them.
  const isUnderReview = useAppSelector((state) => selectIsUnderReview(state, draft.id));
  const revealErrors = useEffectEvent(keypadForm.revealErrors);
  useEffect(() => {
    if (isUnderReview) revealErrors();
  }, [isUnderReview]);

  function commitElement(): void {
    if (!element) {
      keypadForm.revealErrors();
      return;
    }
    const [issue] = validateJobLimits(upsertElement(job, element));
    if (!issue) {
      actions.onCommit(element);
      return;
    }
    haptics.playCue('limit');
    const message = t(`elementEditor.${issue.code}`, { limit: formatCount(issue.limit) });
    setRefusal({ element, message });
  }

  return (
    <Screen>
      <ScreenHeader title={draft.name} onBack={actions.onBack}>
        {headerAction}
        <Button variant="text" label={t('common.done')} onPress={commitElement} />
      </ScreenHeader>
      {refusal?.element === element && (
        <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 }}>
          <Banner tone="error" message={refusal.message} />
        </Column>
      )}
      <KeypadFormLayout
        keypadForm={keypadForm}
        renderDrawing={renderDrawing}
        renderFooter={(bottomInset) => (
          <>
            {undoOffer && (
              <Snackbar
                message={t('elementEditor.removed', { name: undoOffer.entryName })}
                onUndo={undoOffer.onUndo}
                onDismiss={undoOffer.onDismiss}
              />
            )}
            {pinnedControl && !isKeypadOpen && (
              <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 }}>
                {pinnedControl}
              </Column>
            )}
            <OrderBar
              job={job}
              element={element}
              isIncomplete={keypadForm.isIncomplete}
              bottomInset={bottomInset}
            />
          </>
        )}
      >
        {children}
        {isKeypadOpen && pinnedControl}
        {hasPourChoice && (
          <PourPicker
            label={t(
              draft.type === 'foundation' ? 'elementEditor.footingPour' : 'elementEditor.pour',
            )}
            job={job}
            value={draft.pourNumber}
            onChange={(pourNumber) => actions.onChange({ ...draft, pourNumber })}
          />
        )}
      </KeypadFormLayout>
    </Screen>
  );
}
