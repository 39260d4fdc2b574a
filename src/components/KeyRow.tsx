import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Row } from './Row';
import { Text } from './Text';

export type KeyDefinition<Value> = { value: Value; symbol: string; label: string };

type Props<Value> = { keys: readonly KeyDefinition<Value>[]; onKeyPress(value: Value): void };

/** Keys for characters that a phone's keypad lacks or hides. */
export function KeyRow<Value extends string>({ keys, onKeyPress }: Props<Value>): ReactElement {
  const { colours } = useTheme();
  // Its identity is stable, so that typing does not render the keys again.
  const pressKey = useLatestCallback(onKeyPress);
  return (
    <Row gap="xs" wraps>
      {keys.map(({ value, symbol, label }) => (
        <Pressable
          key={value}
          role="button"
          aria-label={label}
          onPress={() => pressKey(value)}
          style={({ pressed }) => [
            styles.key,
            { backgroundColor: pressed ? colours.border : colours.surfaceMuted },
          ]}
        >
          <Text preset="equation" aria-hidden>
            {symbol}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
});
