import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { FieldFocusContext } from './FieldFocusContext';
import { HintedScrollView } from './HintedScrollView';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTouchBlockOnUnmount } from './TouchBlocker';
import { useAnimatedNumber } from './useAnimatedNumber';

const SLIDE_DISTANCE = 80;
const MAX_PANEL_WIDTH = 560;

type Props = {
  /** Set in the display font, so it must not hold a formula. */
  title: string;
  children: ReactNode;
  /** Identifies the current page. A new value remounts `children`, scrolled to the top. */
  scrollKey?: string | number;
  onClose(): void;
};

/** A modal panel at the bottom of the screen. It is open for as long as it is mounted. */
export function Sheet({ title, children, scrollKey, onClose }: Props): ReactElement {
  const { colours, textScale } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedNumber(0, { initialValue: SLIDE_DISTANCE, durationMs: 200 });
  useTouchBlockOnUnmount();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.backdrop,
          { backgroundColor: colours.scrim, paddingTop: insets.top + SPACING.xxl },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              maxWidth: MAX_PANEL_WIDTH * textScale,
              backgroundColor: colours.background,
              borderColor: colours.border,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          <Row style={styles.titleRow}>
            <Stack fills>
              <Text role="heading" preset="subtitle">
                {title}
              </Text>
            </Stack>
            <IconButton icon="close" label="Close" colour="textMuted" onPress={() => onClose()} />
          </Row>
          <HintedScrollView
            key={scrollKey}
            hintColour="background"
            hasChevron
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <FieldFocusContext value={undefined}>{children}</FieldFocusContext>
          </HintedScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    alignSelf: 'center',
    // In dark mode the scrim is nearly the panel's own colour.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  titleRow: { paddingTop: SPACING.md, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.sm },
  content: {
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
  },
});
