import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ActiveNumberFieldContext, type ActiveNumberField } from './ActiveNumberFieldContext';
import { FieldFocusContext } from './FieldFocusContext';
import { HintedScrollView } from './HintedScrollView';
import { Prerendered } from './Prerendered';
import { RevealViewContext } from './ScrollIntoView';
import { useKeyChangeEffect } from './useKeyChangeEffect';
import { useLayout } from './useLayout';
import { useRevealFocusedField } from './useRevealFocusedField';

/** Below this window height, the header, the footer and the keyboard leave no room for a field. */
const MIN_ROOMY_HEIGHT = 500;

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. It holds the screen's primary action. */
  footer?: ReactNode;
  /** Extra keys for the focused field, pinned above `footer`. */
  keys?: ReactNode;
  /** Pinned below the content from edge to edge once `isPanelShown`. It pads itself for the bottom inset. */
  panel?: ReactNode;
  isPanelShown?: boolean;
  /** The child is a virtualised list, which scrolls itself and takes `useLayout().columnStyle`. */
  hasList?: boolean;
  hasTwoPanes?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** Identifies the page on show. A new value scrolls back to the top. */
  scrollKey?: string | number;
};

/** Gives a screen its safe area, keyboard avoidance, scrolling and centred column. */
export function Screen({
  children,
  header,
  footer,
  keys,
  panel,
  isPanelShown = false,
  hasList,
  hasTwoPanes,
  isTab,
  scrollRef,
  scrollKey,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { columnStyle } = useLayout(hasTwoPanes);
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeNumberFieldRef = useRef<ActiveNumberField>(undefined);
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const { isTyping, registerFocus, revealView, scrollProps } = useRevealFocusedField(
    activeScrollRef,
    contentRef,
  );
  const { height } = useWindowDimensions();
  const isCramped = isTyping && Boolean(footer) && height < MIN_ROOMY_HEIGHT;
  useKeyChangeEffect(scrollKey, () => activeScrollRef.current?.scrollTo({ y: 0, animated: false }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the content needs that much less padding.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.fill, { backgroundColor: colours.background }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <ActiveNumberFieldContext value={activeNumberFieldRef}>
          {header && <View style={[columnStyle, isCramped && styles.hidden]}>{header}</View>}
          {hasList ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <HintedScrollView
              {...scrollProps}
              ref={activeScrollRef}
              hintColour={footer || keys ? 'background' : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.grow}
              tabIndex={0}
            >
              <View
                ref={contentRef}
                style={[columnStyle, styles.content, !header && styles.topMargin]}
              >
                <FieldFocusContext value={registerFocus}>
                  <RevealViewContext value={revealView}>{children}</RevealViewContext>
                </FieldFocusContext>
              </View>
            </HintedScrollView>
          )}
          {keys && <View style={[columnStyle, styles.keys]}>{keys}</View>}
          {footer && (
            <View style={[columnStyle, styles.footer, isCramped && styles.hidden]}>{footer}</View>
          )}
        </ActiveNumberFieldContext>
      </View>
      {panel && (
        <Prerendered isShown={isPanelShown} style={styles.panel}>
          {panel}
        </Prerendered>
      )}
      {!isPanelShown && !isTab && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  topMargin: { paddingTop: SPACING.lg },
  keys: { paddingTop: SPACING.sm },
  panel: { maxHeight: '64%' },
  hidden: { display: 'none' },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
