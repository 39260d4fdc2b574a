import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { Flask } from './Flask';
import { Stack } from './Stack';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 340;

type Props = {
  title: string;
  message: string;
  actionLabel: string;
  /** For part of a screen, or a screen with the keyboard open. */
  isCompact?: boolean;
  onAction(): void;
};

export function EmptyState({
  title,
  message,
  actionLabel,
  isCompact,
  onAction,
}: Props): ReactElement {
  const { colours, textScale } = useTheme();
  const size = isCompact ? 96 : 160;
  return (
    <Stack gap="lg" isCentred style={[styles.container, !isCompact && styles.fullHeight]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: colours.hero }]}>
        <Flask fraction={0} height={size * 0.6} />
      </View>
      <Stack gap="sm" style={{ maxWidth: MAX_TEXT_WIDTH * textScale }}>
        <Text
          role="heading"
          aria-level={2}
          preset={isCompact ? 'heading' : 'subtitle'}
          align="center"
        >
          {title}
        </Text>
        <Text colour="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      <View style={styles.action}>
        <Button
          label={actionLabel}
          variant={isCompact ? 'secondary' : 'primary'}
          onPress={onAction}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xxl },
  fullHeight: { flexGrow: 1, justifyContent: 'center' },
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  action: { minWidth: 190, maxWidth: '100%' },
});
