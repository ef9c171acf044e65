import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import { listElementAdvice } from '../../../utils/takeoff/advice';
import { describeAdvice } from '../../../utils/takeoff/describeAdvice';
import { Banner } from '../../ui/Banner';
import { useFormatter } from '../../ui/FormatterContext';

interface AdviceNoticesProps {
  elements: readonly JobElement[];
  onElementPress: (elementId: string) => void;
}

export function AdviceNotices({ elements, onElementPress }: AdviceNoticesProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <>
      {elements.flatMap((element) =>
        listElementAdvice(element).map((advice) => (
          <Banner
            key={[element.id, ...advice.path].join('.')}
            tone="warning"
            message={t('results.labeledValue', {
              label: element.name,
              value: describeAdvice(advice, t, formatter),
            })}
            actions={[
              {
                label: t('results.advice.edit', { name: element.name }),
                onPress: () => onElementPress(element.id),
              },
            ]}
          />
        )),
      )}
    </>
  );
}
