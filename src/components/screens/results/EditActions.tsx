import Lock from 'lucide-react-native/icons/lock';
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
import { Row } from '../../ui/Stack';

interface EditActionsProps {
  job: Job;
  onEditJob: () => void;
}

export function EditActions({ job, onEditJob }: EditActionsProps): ReactElement {
  const { t } = useTranslation();
  const openElement = useOpenElement(job.id);
  const requireEditable = useRequireEditable(job.id);
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, job.id));
  const onlyElement = job.elements.length === 1 ? job.elements[0] : undefined;

  if (!isEditable) {
    return (
      <Button icon={Lock} label={t('results.editJob')} onPress={() => requireEditable(onEditJob)} />
    );
  }
  if (!onlyElement) return <Button icon={Plus} label={t('results.editJob')} onPress={onEditJob} />;
  return (
    <Row gap={10} align="stretch">
      <Button
        flex={1}
        icon={Ruler}
        label={t('results.changeSize')}
        onPress={() => openElement(onlyElement.id)}
      />
      <Button flex={1} icon={Plus} label={t('results.addMore')} onPress={onEditJob} />
    </Row>
  );
}
