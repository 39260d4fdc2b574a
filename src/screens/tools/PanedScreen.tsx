import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../components/useLayout';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { ScrollPane } from './ScrollPane';

type Props = Pick<ComponentProps<typeof Screen>, 'header' | 'keys' | 'footer' | 'scrollRef'> & {
  first: ReactNode;
  second: ReactNode;
};

/**
 * A screen whose panes scroll separately when side by side, and together when stacked. The tree is
 * the same, so rotation keeps state. `scrollRef` receives whichever view scrolls `second`.
 */
export function PanedScreen({ first, second, scrollRef, ...screenProps }: Props): ReactElement {
  const { isWide } = useLayout();
  return (
    <Screen hasTwoPanes scrollRef={isWide ? undefined : scrollRef} {...screenProps}>
      <View style={isWide ? [StyleSheet.absoluteFill, styles.row] : styles.column}>
        <ScrollPane isScrollable={isWide}>{first}</ScrollPane>
        <ScrollPane isScrollable={isWide} scrollRef={isWide ? scrollRef : undefined}>
          {second}
        </ScrollPane>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: SPACING.lg, marginHorizontal: -SCREEN_MARGIN },
});
