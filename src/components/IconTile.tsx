import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; colour?: ColourName; size?: number };

/** An icon on a tint of its own colour, for the start of a row. */
export function IconTile({ icon, colour = 'primary', size = 44 }: Props): ReactElement {
  const { colours } = useTheme();
  const backgroundColor = applyOpacity(colours[colour], 0.13);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} colour={colour} size={size * 0.54} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
