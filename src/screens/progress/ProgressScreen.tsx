import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BelowFold } from '../../components/BelowFold';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useLayout } from '../../components/useLayout';
import { useContent } from '../../providers/ContentProvider';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/routes';
import { MasteryRow } from './MasteryRow';
import { ProgressList } from './ProgressList';
import { ProgressOverview } from './ProgressOverview';

/** On a wide screen the overview with its topics and the list scroll separately, side by side. */
export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { isWide, columnStyle } = useLayout(true);
  const { topics } = useContent();
  return (
    <Screen hasList hasTwoPanes header={<Header title="Progress" onBack={navigation.goBack} />}>
      <View style={[isWide && columnStyle, styles.panes]}>
        {isWide && (
          <Stack fills>
            <ScrollView tabIndex={0} contentContainerStyle={styles.overview}>
              <ProgressOverview />
              <BelowFold>
                <ListCard>
                  {topics.map(topic => (
                    <MasteryRow key={topic.id} topic={topic} />
                  ))}
                </ListCard>
              </BelowFold>
            </ScrollView>
          </Stack>
        )}
        <Stack fills>
          <ProgressList />
        </Stack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each pane has its own margins.
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: 0 },
  overview: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
