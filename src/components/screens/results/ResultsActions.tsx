import { useNavigation } from '@react-navigation/native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Download from 'lucide-react-native/icons/download';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { RootNavigation } from '../../navigation/routes';
import { ActionBar, type BarAction } from '../../ui/ActionBar';
import { SummaryCardSheet } from '../share/SummaryCardSheet';
import { useExportSheet } from '../share/useExportSheet';

export function ResultsActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { openSheet: openExportSheet, sheet: exportSheet } = useExportSheet(job);
  const [isCardOpen, setIsCardOpen] = useState(false);

  const actions: BarAction[] = [
    { icon: Share, label: t('results.shareCard'), onPress: () => setIsCardOpen(true) },
    {
      icon: DraftingCompass,
      label: t('results.planSheet'),
      onPress: () => navigation.navigate('PlanSheet', { jobId: job.id }),
    },
    { icon: Download, label: t('results.export'), onPress: openExportSheet },
    {
      icon: CloudSun,
      label: t('results.weather'),
      onPress: () => navigation.navigate('Weather', { jobId: job.id }),
    },
  ];

  return (
    <>
      <ActionBar actions={actions} />
      {exportSheet}
      {isCardOpen && <SummaryCardSheet job={job} onClose={() => setIsCardOpen(false)} />}
    </>
  );
}
