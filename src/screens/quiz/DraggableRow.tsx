import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

type Props = {
  testID: string;
  isDragged: boolean;
  /** How far the row has moved aside for the dragged one. */
  offset: number;
  onHeightChange(height: number): void;
  onDrag(distance: number): void;
  onDrop(distance: number): void;
  children: ReactNode;
};

/** Only the handle drags, so a swipe on the rest of the row still scrolls the page. */
export function DraggableRow({
  testID,
  isDragged,
  offset,
  onHeightChange,
  onDrag,
  onDrop,
  children,
}: Props): ReactElement {
  const dragDistance = useAnimatedValue(0);
  const animatedOffset = useAnimatedNumber(offset, { durationMs: 150 });
  const pan = usePanGesture({
    testID,
    minDistance: 1,
    onUpdate: ({ translationY }) => {
      dragDistance.setValue(translationY);
      onDrag(translationY);
    },
    onDeactivate: ({ translationY, canceled }) => onDrop(canceled ? 0 : translationY),
  });
  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.row,
        isDragged && styles.lifted,
        { transform: [{ translateY: Animated.add(dragDistance, animatedOffset) }] },
      ]}
    >
      {children}
      <GestureDetector gesture={pan}>
        <View aria-hidden collapsable={false} testID={testID} style={styles.handle}>
          <Icon name="drag-horizontal-variant" colour="textMuted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  lifted: { zIndex: 1 },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: SPACING.md,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
