import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HintedScrollView } from '../../components/HintedScrollView';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { useLayout } from '../../components/useLayout';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const SLIDE_DISTANCE = 160;

type Props = { isCorrect: boolean; footer: ReactNode; children: ReactNode };

/** Slides up below the question, and scrolls above its pinned footer when it is long. */
export function FeedbackPanel({ isCorrect, footer, children }: Props): ReactElement {
  const { colours } = useTheme();
  const { columnStyle } = useLayout();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedNumber(0, { initialValue: SLIDE_DISTANCE, durationMs: 200 });
  const surface = isCorrect ? 'successSurface' : 'errorSurface';
  return (
    <Animated.View
      style={[
        styles.panel,
        {
          backgroundColor: colours[surface],
          paddingBottom: insets.bottom,
          transform: [{ translateY }],
        },
      ]}
    >
      <HintedScrollView
        hintColour={surface}
        hasChevron
        contentContainerStyle={[columnStyle, styles.content]}
      >
        {children}
      </HintedScrollView>
      <View style={[columnStyle, styles.footer]}>{footer}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    overflow: 'hidden',
  },
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
