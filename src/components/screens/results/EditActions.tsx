import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable } from '../../../state/jobs/jobSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import { useOpenElement } from '../../shared/useOpenElement';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { useScaledWindowWidth } from '../../ui/useTextScale';

/** Below this scaled width, the size button omits its text to leave room for the job name. */
const COMPACT_WINDOW_WIDTH = 300;

interface EditActionsProps {
  job: Job;
  onEditJob: () => void;
}

/** The header's controls. A job with one element opens that element's editor directly. */
export function EditActions({ job, onEditJob }: EditActionsProps): ReactElement {
  const { t } = useTranslation();
  const openElement = useOpenElement(job.id);
  const requireEditable = useRequireEditable(job.id);
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, job.id));
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  const onlyElement = job.elements.length === 1 ? job.elements[0] : undefined;

  if (!isEditable || !onlyElement) {
    return (
      <Button
        variant="text"
        icon={isEditable ? Pencil : Lock}
        label={t('results.edit')}
        accessibilityLabel={t('results.editJob')}
        onPress={() => requireEditable(onEditJob)}
      />
    );
  }
  return (
    <Row gap={4} style={{ marginRight: -12 }}>
      {isCompact ? (
        <IconButton
          label={t('results.changeSize')}
          icon={Ruler}
          color="accentText"
          onPress={() => openElement(onlyElement.id)}
        />
      ) : (
        <Button
          variant="text"
          icon={Ruler}
          label={t('results.size')}
          accessibilityLabel={t('results.changeSize')}
          onPress={() => openElement(onlyElement.id)}
        />
      )}
      <IconButton label={t('results.addMore')} icon={Plus} color="accentText" onPress={onEditJob} />
    </Row>
  );
}
