import {
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldFocusContext } from '../../components/FieldFocusContext';
import { useRevealFocusedField } from '../../components/useRevealFocusedField';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';

type Props = {
  children: ReactNode;
  /** While false, the pane takes the height of `children` and the screen scrolls it. */
  isScrollable: boolean;
  scrollRef?: RefObject<ScrollView | null>;
};

/** One pane of a `PanedScreen`. It keeps its focused field above the keyboard. */
export function ScrollPane({ children, isScrollable, scrollRef }: Props): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const registerScreenFocus = useContext(FieldFocusContext);
  const { registerFocus, scrollProps } = useRevealFocusedField(activeScrollRef, contentRef);
  // The screen also needs the focus, to hide its header and footer in a short window.
  const registerPaneFocus = useCallback(() => {
    const unregisterScreenFocus = registerScreenFocus?.();
    const unregisterFocus = registerFocus();
    return () => {
      unregisterScreenFocus?.();
      unregisterFocus();
    };
  }, [registerScreenFocus, registerFocus]);
  return (
    <ScrollView
      {...scrollProps}
      ref={activeScrollRef}
      scrollEnabled={isScrollable}
      scrollsToTop={false}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      tabIndex={isScrollable ? 0 : undefined}
      style={isScrollable ? styles.scrollable : styles.fixed}
    >
      <View ref={contentRef} style={[styles.content, isScrollable && styles.scrolledContent]}>
        <FieldFocusContext value={isScrollable ? registerPaneFocus : registerScreenFocus}>
          {children}
        </FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollable: { flex: 1 },
  fixed: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  scrolledContent: { paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
});
