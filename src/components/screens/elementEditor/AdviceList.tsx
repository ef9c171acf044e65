import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import { listElementAdvice } from '../../../utils/takeoff/advice';
import { describeAdvice } from '../../../utils/takeoff/describeAdvice';
import { Banner } from '../../ui/Banner';
import { useFormatter } from '../../ui/FormatterContext';

/** Remarks that do not block Done. */
export function AdviceList({ element }: { element: JobElement | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const advice = useMemo(() => (element ? listElementAdvice(element) : []), [element]);
  const messages = new Set(advice.map((item) => describeAdvice(item, t, formatter)));
  return (
    <>
      {[...messages].map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
    </>
  );
}
