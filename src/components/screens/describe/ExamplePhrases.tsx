import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

const EXAMPLE_TYPES = ['slab', 'pier', 'foundation', 'steps'] as const;

export function ExamplePhrases(): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useFormatter();
  return (
    <>
      <SectionTitle>{t('describe.examples.title')}</SectionTitle>
      <ListCard>
        {EXAMPLE_TYPES.map((type) => (
          <Text key={type} style={{ paddingHorizontal: 14, paddingVertical: 10 }}>
            {t('describe.examples.quote', { phrase: t(`describe.examples.${unitSystem}.${type}`) })}
          </Text>
        ))}
      </ListCard>
    </>
  );
}
