import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { formatCountdown } from '../../helpers/dates/formatCountdown';
import { getMsUntilMidnight } from '../../helpers/dates/localDates';
import { useServices } from '../../providers/ServicesProvider';

const TICK_INTERVAL_MS = 1000;

/** Counts down to local midnight. It holds its own state, so a tick re-renders nothing else. */
export function Countdown(): ReactElement {
  const { clock } = useServices();
  const [remainingMs, setRemainingMs] = useState(() => getMsUntilMidnight(clock.getCurrentTime()));

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function updateCountdown(): void {
        const msUntilMidnight = getMsUntilMidnight(clock.getCurrentTime());
        setRemainingMs(msUntilMidnight);
        // Waits for the next whole second, because a fixed interval drifts and skips a number.
        timer = setTimeout(updateCountdown, msUntilMidnight % TICK_INTERVAL_MS || TICK_INTERVAL_MS);
      }
      updateCountdown();
      return () => clearTimeout(timer);
    }, [clock]),
  );

  return (
    <Text role="timer" preset="equation" style={styles.digits}>
      {formatCountdown(remainingMs)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
