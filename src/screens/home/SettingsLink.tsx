import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function SettingsLink(): ReactElement {
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Settings')}
      style={({ pressed }) => [styles.link, pressed && { backgroundColor: colours.surfaceMuted }]}
    >
      <Icon name="cog-outline" colour="textMuted" />
      <Text preset="captionLabel" colour="textMuted" maxFontSizeMultiplier={1.3}>
        Settings
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.small,
  },
});
