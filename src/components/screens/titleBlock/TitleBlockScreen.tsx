import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import type { RootScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { LogoSection } from './LogoSection';
import { TitleBlockField } from './TitleBlockField';
import { TitleBlockPreview } from './TitleBlockPreview';
import { TitleBlockStatus } from './TitleBlockStatus';

export function TitleBlockScreen({ navigation }: RootScreenProps<'TitleBlock'>): ReactElement {
  const { t } = useTranslation();
  const isPaid = useAppSelector(selectIsPaid);

  return (
    <Screen>
      <ScreenHeader title={t('titleBlock.title')} onBack={navigation.goBack}>
        <Button variant="text" label={t('common.done')} onPress={navigation.goBack} />
      </ScreenHeader>
      <ScreenContent hasBottomInset>
        <TitleBlockPreview />
        {isPaid ? (
          <>
            <TitleBlockStatus />
            <SectionTitle>{t('titleBlock.companySection')}</SectionTitle>
            <TitleBlockField
              fieldName="company"
              autoCapitalize="words"
              textContentType="organizationName"
            />
            <TitleBlockField fieldName="licenseNumber" autoCapitalize="characters" />
            <TitleBlockField fieldName="drawnBy" autoCapitalize="words" textContentType="name" />
            <LogoSection />
          </>
        ) : (
          <Banner
            tone="warning"
            icon={Lock}
            message={t('titleBlock.locked')}
            actions={[
              {
                label: t('jobs.subscribe'),
                onPress: () => navigation.navigate('Paywall', { feature: 'planSheets' }),
              },
            ]}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
