import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ListCard } from '../../ui/Card';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LIBRARIES_BY_LICENSE } from './libraries';
import { SourceRow } from './SourceRow';

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} onBack={navigation.goBack} />
      <ScreenContent hasBottomInset>
        <SectionTitle>{t('credits.sections.data')}</SectionTitle>
        <ListCard>
          <SourceRow source="openMeteo" />
          <SourceRow source="geoNames" />
          <SourceRow source="usgs" />
        </ListCard>
        <SectionTitle>{t('credits.sections.design')}</SectionTitle>
        <ListCard>
          <SourceRow source="barlow" />
          <SourceRow source="lucide" />
        </ListCard>
        <SectionTitle>{t('credits.sections.libraries')}</SectionTitle>
        <ListCard>
          {Object.entries(LIBRARIES_BY_LICENSE).map(([license, packageNames]) => (
            <Column key={license} gap={6} style={{ padding: 14 }}>
              <Text variant="title">{t('credits.libraryLicense', { license })}</Text>
              {packageNames.map((packageName) => (
                <Text key={packageName} variant="caption" color="textMuted">
                  {packageName}
                </Text>
              ))}
            </Column>
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
