import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CONTROL_HEIGHT, RADII } from '../theme/metrics';

const EDGE_HEIGHT = 4;

type Props = Omit<PressableProps, 'style' | 'children'> & {
  faceColour: string;
  edgeColour: string;
  /** Defaults to `faceColour`. */
  borderColour?: string;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A control with a darker bottom edge that flattens when pressed. */
export function TactilePressable({
  faceColour,
  edgeColour,
  borderColour = faceColour,
  style,
  faceStyle,
  children,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable {...pressableProps} style={[styles.control, style]}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edgeColour }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: faceColour, borderColor: borderColour },
              pressed && styles.pressed,
              faceStyle,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { paddingBottom: EDGE_HEIGHT },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADII.control,
  },
  face: {
    minHeight: CONTROL_HEIGHT - EDGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  pressed: { transform: [{ translateY: EDGE_HEIGHT }] },
});
