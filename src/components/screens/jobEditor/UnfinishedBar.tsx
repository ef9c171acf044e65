import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../state/hooks';
import { discardDraftWithUndo } from '../../../state/undo/undoThunks';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';

interface UnfinishedBarProps {
  draft: Pick<ElementDraft, 'id' | 'name'>;
  label: string;
}

export function UnfinishedBar({ draft, label }: UnfinishedBarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Row justify="space-between" gap={8} style={{ paddingHorizontal: 14, marginTop: -8 }}>
      <Badge tone="warning" label={label} />
      <Button
        variant="text"
        label={t('jobEditor.discard')}
        accessibilityLabel={t('jobEditor.discardNamed', { name: draft.name })}
        onPress={() => dispatch(discardDraftWithUndo(draft.id))}
      />
    </Row>
  );
}
