import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyPlan } from '../../drawing/EmptyPlan';
import { StatusView } from '../../ui/StatusView';
import { useTextScale } from '../../ui/useTextScale';

/** The height that the screen's other parts take at the default text size. */
const FIXED_HEIGHT = 560;
const MIN_PLAN_HEIGHT = 120;
const MAX_PLAN_HEIGHT = 250;

export function EmptyJobs(): ReactElement {
  const { t } = useTranslation();
  const freeHeight = useWindowDimensions().height - FIXED_HEIGHT * useTextScale();
  return (
    <>
      <EmptyPlan height={Math.max(MIN_PLAN_HEIGHT, Math.min(freeHeight, MAX_PLAN_HEIGHT))} />
      <StatusView title={t('jobs.emptyTitle')} message={t('jobs.emptyMessage')} />
    </>
  );
}
