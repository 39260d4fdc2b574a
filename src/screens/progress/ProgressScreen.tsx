import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useLayout } from '../../components/useLayout';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/routes';
import { ProgressList } from './ProgressList';
import { ProgressOverview } from './ProgressOverview';

/** On a wide screen the overview and the list scroll separately, side by side. */
export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { isWide, columnStyle } = useLayout(true);
  return (
    <Screen hasList hasTwoPanes header={<Header title="Progress" onBack={navigation.goBack} />}>
      <View style={[isWide && columnStyle, styles.panes]}>
        {isWide && (
          <Stack fills>
            <ScrollView tabIndex={0} contentContainerStyle={styles.overview}>
              <ProgressOverview />
            </ScrollView>
          </Stack>
        )}
        <Stack fills>
          <ProgressList header={!isWide && <ProgressOverview />} />
        </Stack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each pane has its own margins.
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: 0 },
  overview: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
