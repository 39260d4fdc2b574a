import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { MAX_COLUMN_WIDTH, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TabRoutes } from '../types/routes';
import { StorageNotice } from './StorageNotice';

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Study: { selected: 'book-open-page-variant', unselected: 'book-open-page-variant-outline' },
  Practice: { selected: 'checkbox-marked-circle', unselected: 'checkbox-marked-circle-outline' },
  Challenge: { selected: 'lightning-bolt', unselected: 'lightning-bolt-outline' },
  Tools: { selected: 'flask', unselected: 'flask-outline' },
};

// `tab` and `tablist` map to no iOS trait. VoiceOver reads buttons in a `tabbar` as tabs.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      style={{
        backgroundColor: colours.surface,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <StorageNotice />
      <View style={[styles.border, { backgroundColor: colours.border }]} />
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabRoutes];
          return (
            <Pressable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {({ pressed }) => (
                <>
                  <View
                    style={[
                      styles.pill,
                      pressed && { backgroundColor: colours.surfaceMuted },
                      isSelected && { backgroundColor: colours.accent },
                    ]}
                  >
                    <Icon
                      name={isSelected ? icons.selected : icons.unselected}
                      colour={isSelected ? 'onAccent' : 'textMuted'}
                      size={22}
                    />
                  </View>
                  <Text
                    preset="captionLabel"
                    colour={isSelected ? 'text' : 'textMuted'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.3}
                    style={styles.label}
                  >
                    {route.name}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  border: { height: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  pill: {
    width: 56,
    height: 30,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Five labels share the width, so they keep their size in presentation mode.
  label: { fontSize: 12, lineHeight: 16 },
});
