import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import type { CalendarDay } from '../../helpers/challenge/listCalendarDays';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function CalendarCell({ date, isToday, isCompleted }: CalendarDay): ReactElement {
  const { colours, isPresenting } = useTheme();
  const { isNarrow } = useLayout();
  const time = parseISO(date);
  const completedColour = isToday ? colours.accent : colours.primary;
  const dayName = isToday ? 'Today' : format(time, 'EEEE d MMMM');
  return (
    <Stack
      fills
      isCentred
      gap="sm"
      accessible
      role="img"
      aria-label={`${dayName}: ${isCompleted ? 'done' : 'not done'}`}
    >
      <Text
        preset={isToday ? 'captionLabel' : 'caption'}
        colour={isToday ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {isToday && !isNarrow ? 'Today' : format(time, isNarrow ? 'EEEEEE' : 'EEE')}
      </Text>
      <View style={styles.circleBounds}>
        <View
          style={[
            styles.circle,
            { backgroundColor: isCompleted ? completedColour : colours.surfaceMuted },
            isToday && !isCompleted && [styles.pending, { borderColor: colours.primary }],
          ]}
        >
          {isCompleted ? (
            <Icon
              name={isToday && !isPresenting ? 'fire' : 'check-bold'}
              colour={isToday ? 'onAccent' : 'onPrimary'}
              size={18}
            />
          ) : (
            <Text
              preset="captionLabel"
              colour={isToday ? 'text' : 'textMuted'}
              allowFontScaling={false}
            >
              {time.getDate()}
            </Text>
          )}
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Yoga applies `aspectRatio` before `maxWidth`, so they cannot share a view.
  circleBounds: { width: '80%', maxWidth: 44 },
  circle: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pending: { borderWidth: 2 },
});
