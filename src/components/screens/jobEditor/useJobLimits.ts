import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectElementNames } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import {
  type JobLimitIssue,
  MAX_ELEMENT_COUNT,
  validateJobLimits,
} from '../../../utils/takeoff/validateJobLimits';
import { useServices } from '../../shared/ServicesContext';
import { useVisibleJob } from '../../shared/useVisibleJob';
import { useFormatter } from '../../ui/FormatterContext';

interface JobLimits {
  /** Why the last addition was refused, until the number of elements changes. */
  message: string | null;
  clearMessage: () => void;
  /** Returns whether the job can take one more element, and sets `message` if it cannot. */
  checkAddition: (element?: JobElement) => boolean;
}

export function useJobLimits(jobId: string): JobLimits {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { haptics } = useServices();
  const job = useVisibleJob(jobId);
  // Includes unfinished elements, so that each of them can still be committed.
  const elementCount = useAppSelector((state) => selectElementNames(state, jobId).length);
  const [refusal, setRefusal] = useState<{ message: string; elementCount: number } | null>(null);

  function findIssue(element?: JobElement): JobLimitIssue | undefined {
    if (elementCount >= MAX_ELEMENT_COUNT) {
      return { code: 'tooManyElements', limit: MAX_ELEMENT_COUNT };
    }
    if (!job || !element) return undefined;
    return validateJobLimits({ ...job, elements: [...job.elements, element] })[0];
  }

  function checkAddition(element?: JobElement): boolean {
    const issue = findIssue(element);
    if (!issue) return true;
    haptics.playCue('limit');
    const message = t(`jobEditor.limits.${issue.code}`, { limit: formatCount(issue.limit) });
    setRefusal({ message, elementCount });
    return false;
  }

  return {
    message: refusal?.elementCount === elementCount ? refusal.message : null,
    clearMessage: () => setRefusal(null),
    checkAddition,
  };
}
