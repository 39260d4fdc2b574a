import { createContext, useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

/** Scrolls the least distance that shows the top of `view`, down to `maxHeight`. */
export type RevealView = (view: Pick<View, 'measureLayout'>, maxHeight?: number) => void;

export const RevealViewContext = createContext<RevealView | undefined>(undefined);

type Props = { maxHeight?: number; style?: StyleProp<ViewStyle>; children?: ReactNode };

/** Has its `Screen` scroll to the top `maxHeight` points of this view, on its first layout. */
export function ScrollIntoView({ maxHeight, style, children }: Props): ReactElement {
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  const isRevealed = useRef(false);

  function revealOnFirstLayout(): void {
    if (viewRef.current && !isRevealed.current) {
      isRevealed.current = true;
      revealView?.(viewRef.current, maxHeight);
    }
  }

  return (
    <View ref={viewRef} onLayout={revealOnFirstLayout} style={style}>
      {children}
    </View>
  );
}
