import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../../state/hooks';
import { selectJob } from '../../../state/jobs/jobSelectors';
import { calculateTakeoff } from '../../../utils/takeoff/calculateTakeoff';
import type { RootScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Column } from '../../ui/Stack';
import { StatusView } from '../../ui/StatusView';
import { SCREEN_MARGIN } from '../../ui/theme';
import { BarSizeHeader } from './BarSizeHeader';
import { PatternCard } from './PatternCard';

/** A virtualized list does not measure `gap`, so each item carries its own spacing. */
const ITEM_STYLE = { paddingBottom: 10 };

export function CutListScreen({ navigation, route }: RootScreenProps<'CutList'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { jobId, barSize } = route.params;
  const job = useAppSelector((state) => selectJob(state, jobId));
  const sections = useMemo(() => {
    const sizes = job ? calculateTakeoff(job).rebar : [];
    return [
      ...sizes.filter((rebar) => rebar.barSize === barSize),
      ...sizes.filter((rebar) => rebar.barSize !== barSize),
    ].map((rebar) => ({ key: rebar.barSize, rebar, data: rebar.cuttingPatterns }));
  }, [job, barSize]);

  return (
    <Screen>
      <ScreenHeader title={t('cutList.title')} onBack={navigation.goBack} />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled
        renderSectionHeader={({ section }) => (
          <Column style={ITEM_STYLE}>
            <BarSizeHeader rebar={section.rebar} />
          </Column>
        )}
        renderItem={({ item, section }) => (
          <Column style={ITEM_STYLE}>
            <PatternCard barSize={section.rebar.barSize} pattern={item} />
          </Column>
        )}
        ListEmptyComponent={
          <Column style={{ paddingTop: 96 }}>
            <StatusView
              icon={Scissors}
              title={t('cutList.empty.title')}
              message={t('cutList.empty.message')}
            />
          </Column>
        }
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: SCREEN_MARGIN + bottom,
        }}
      />
    </Screen>
  );
}
