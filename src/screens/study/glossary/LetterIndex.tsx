import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useFirstScreenful } from '../../../components/useFirstScreenful';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

const KEY_SIZE = MIN_TOUCH_SIZE - SPACING.sm;
const EDGE_PADDING = SCREEN_MARGIN - SPACING.xs;

type KeyProps = { letter: string; isCurrent: boolean; onPress(letter: string): void };

const LetterKey = memo(function LetterKey({ letter, isCurrent, onPress }: KeyProps): ReactElement {
  const { colours } = useTheme();
  const restingColour = isCurrent ? colours.primary : colours.surface;
  const pressedColour = isCurrent ? colours.primaryEdge : colours.surfaceMuted;
  return (
    <Pressable
      role="radio"
      aria-label={`Jump to ${letter}`}
      aria-checked={isCurrent}
      onPress={() => onPress(letter)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.key,
            {
              backgroundColor: pressed ? pressedColour : restingColour,
              borderColor: isCurrent ? colours.primary : colours.border,
            },
          ]}
        >
          <Text
            preset="label"
            colour={isCurrent ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {letter}
          </Text>
        </View>
      )}
    </Pressable>
  );
});

type Props = { letters: string[]; currentLetter: string; onJump(letter: string): void };

/** One scrolling line of full-size keys, which keeps the current letter in its centre. */
export function LetterIndex({ letters, currentLetter, onJump }: Props): ReactElement {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const { width: windowWidth } = useWindowDimensions();
  const shownLetters = useFirstScreenful(letters, Math.ceil(windowWidth / MIN_TOUCH_SIZE));
  const currentIndex = letters.indexOf(currentLetter);
  useEffect(() => {
    if (width > 0) {
      const keyCentre = EDGE_PADDING + (currentIndex + 0.5) * MIN_TOUCH_SIZE;
      scrollRef.current?.scrollTo({
        x: Math.max(0, keyCentre - width / 2),
        animated: !isMotionReduced,
      });
    }
  }, [currentIndex, width, isMotionReduced]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label="Letter index" style={styles.keys}>
        {shownLetters.map(letter => (
          <LetterKey
            key={letter}
            letter={letter}
            isCurrent={letter === currentLetter}
            onPress={onJump}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  keys: { flexDirection: 'row', paddingHorizontal: EDGE_PADDING, paddingBottom: SPACING.xs },
  target: { padding: SPACING.xs },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.small,
  },
});
