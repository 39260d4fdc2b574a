import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { OptionalIconTile } from '../../components/OptionalIconTile';
import { Stack } from '../../components/Stack';
import { useServices } from '../../providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { changeSettings } from '../../store/settingsSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function ReminderTimeRow(): ReactElement {
  const { TimePicker } = useServices();
  const { isDark } = useTheme();
  const dispatch = useAppDispatch();
  const reminderTime = useAppSelector(state => state.settings.reminderTime);
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = (): void => setIsPicking(false);
  const picker = isPicking && (
    <TimePicker
      time={reminderTime}
      isDark={isDark}
      onTimeChange={time => dispatch(changeSettings({ reminderTime: time }))}
      onClose={closePicker}
    />
  );
  return (
    <>
      <ListRow
        title="Time"
        subtitle={reminderTime}
        leading={<OptionalIconTile icon="clock-outline" colour="orange" />}
        onPress={() => setIsPicking(!isPicking)}
      />
      {/* Android's picker is a dialog with its own buttons. The others are inline. */}
      {picker && Platform.OS !== 'android' ? (
        <Stack gap="md" style={styles.inlinePicker}>
          {picker}
          <Button label="Done" variant="secondary" onPress={closePicker} />
        </Stack>
      ) : (
        picker
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inlinePicker: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
