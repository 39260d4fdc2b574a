import { memo, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { HeadingRowLayout } from '../../../helpers/glossary/layOutGlossary';
import { SPACING } from '../../../theme/metrics';

type Props = {
  row: HeadingRowLayout;
  /** Takes the screen reader's focus, so that reading continues from this letter. */
  isJumpTarget: boolean;
  onFocused(): void;
};

export const LetterHeading = memo(function LetterHeading({
  row: { letter, height },
  isJumpTarget,
  onFocused,
}: Props): ReactElement {
  const headingRef = useRef<View>(null);
  useEffect(() => {
    if (isJumpTarget && headingRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
      onFocused();
    }
  }, [isJumpTarget, onFocused]);
  return (
    <View
      ref={headingRef}
      accessible
      role="heading"
      aria-level={2}
      style={[styles.heading, { height }]}
    >
      <Text preset="heading" colour="primary">
        {letter}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end', paddingLeft: SPACING.lg, paddingBottom: SPACING.xs },
});
