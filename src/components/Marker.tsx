import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { text?: string; icon?: IconName; colour?: ColourName; surface?: ColourName };

/** The small square that holds a step's number, an option's letter, or a tick or cross. */
export const Marker = memo(function Marker({
  text,
  icon,
  colour = 'textMuted',
  surface = 'surfaceMuted',
}: Props): ReactElement {
  const { colours, textScale } = useTheme();
  const size = 26 * textScale;
  return (
    <View
      style={[
        styles.marker,
        { minWidth: size, minHeight: size, backgroundColor: colours[surface] },
      ]}
    >
      {icon ? (
        <Icon name={icon} colour={colour} size={18 * textScale} />
      ) : (
        <Text preset="captionLabel" colour={colour}>
          {text}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: {
    paddingHorizontal: 4,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
