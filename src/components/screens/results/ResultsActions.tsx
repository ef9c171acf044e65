import { useNavigation } from '@react-navigation/native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable } from '../../../state/jobs/jobSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { RootNavigation } from '../../navigation/routes';
import { useOpenElement } from '../../shared/useOpenElement';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { ActionBar, type BarAction } from '../../ui/ActionBar';

interface ResultsActionsProps {
  job: Job;
  onEditJob: () => void;
}

export function ResultsActions({ job, onEditJob }: ResultsActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const openElement = useOpenElement(job.id);
  const requireEditable = useRequireEditable(job.id);
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, job.id));
  const onlyElement = job.elements.length === 1 ? job.elements[0] : undefined;

  function listEditActions(): BarAction[] {
    if (!isEditable) {
      return [
        { icon: Lock, label: t('results.editJob'), onPress: () => requireEditable(onEditJob) },
      ];
    }
    if (!onlyElement) return [{ icon: Pencil, label: t('results.editJob'), onPress: onEditJob }];
    return [
      { icon: Ruler, label: t('results.changeSize'), onPress: () => openElement(onlyElement.id) },
      { icon: Plus, label: t('results.addMore'), onPress: onEditJob },
    ];
  }

  const actions: BarAction[] = [
    ...listEditActions(),
    {
      icon: CloudSun,
      label: t('results.weather'),
      onPress: () => navigation.navigate('Weather', { jobId: job.id }),
    },
  ];
  return <ActionBar actions={actions} />;
}
