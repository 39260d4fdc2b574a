import { useRef, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Chip } from './Chip';
import { Row } from './Row';

type Props = { label: string; chips: ComponentProps<typeof Chip>[] };

/** A radio group on one line that runs to the screen's edges. A pressed chip scrolls to the centre. */
export function ScrollingChipRow({ label, chips }: Props): ReactElement {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const viewportWidth = useRef(0);
  const chipFrames = useRef<LayoutRectangle[]>([]);

  function centreChip(index: number): void {
    const frame = chipFrames.current[index];
    if (frame) {
      const x = Math.max(0, frame.x + (frame.width - viewportWidth.current) / 2);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewportWidth.current = event.nativeEvent.layout.width;
      }}
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={label} style={styles.row}>
        {chips.map((chip, index) => (
          <Chip
            key={index}
            {...chip}
            onLayout={event => {
              chipFrames.current[index] = event.nativeEvent.layout;
            }}
            onPress={() => {
              centreChip(index);
              chip.onPress();
            }}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  row: { paddingHorizontal: SCREEN_MARGIN },
});
