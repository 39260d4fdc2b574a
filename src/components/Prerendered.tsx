import { Activity, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

type Props = { isShown: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

/**
 * Renders `children` out of sight while the app is idle, so that showing them is quick. They take
 * no space, and their effects do not run, until `isShown` is true.
 */
export function Prerendered({ isShown, style, children }: Props): ReactElement {
  return (
    <Activity mode={isShown ? 'visible' : 'hidden'}>
      <View aria-hidden={!isShown} style={style}>
        {children}
      </View>
    </Activity>
  );
}
