import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Flask } from '../../components/Flask';
import { useTheme } from '../../theme/theme';

/** Matches the splash screen, which covers it on a phone. */
export function LoadingScreen(): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading Limewater"
      style={[styles.screen, { backgroundColor: colours.hero }]}
    >
      <Flask fraction={0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
