import { useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import type { ColourName } from '../theme/colours';
import { SPACING } from '../theme/metrics';
import { ScrollHint } from './ScrollHint';

/** Overflow up to this height is only the content's bottom padding. */
const MAX_IGNORED_OVERFLOW = SPACING.lg;

type Metrics = { offset: number; viewportHeight: number; contentHeight: number };

type Props = Omit<ScrollViewProps, 'onContentSizeChange'> & {
  /** The colour behind the content. No hint is shown without it. */
  hintColour: ColourName | undefined;
  hasChevron?: boolean;
  ref?: Ref<ScrollView>;
};

/** Shows a `ScrollHint` while there is content below. Showing it does not re-render `children`. */
export function HintedScrollView({
  hintColour,
  hasChevron,
  onLayout,
  onScroll,
  ...scrollProps
}: Props): ReactElement {
  const metrics = useRef<Metrics>({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<Metrics>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    if (hintColour) {
      setHasContentBelow(contentHeight - viewportHeight - offset > MAX_IGNORED_OVERFLOW);
    }
  }

  return (
    <>
      <ScrollView
        scrollEventThrottle={16}
        {...scrollProps}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onLayout={event => {
          updateMetrics({ viewportHeight: event.nativeEvent.layout.height });
          onLayout?.(event);
        }}
        onScroll={event => {
          updateMetrics({ offset: event.nativeEvent.contentOffset.y });
          onScroll?.(event);
        }}
      />
      {hintColour && hasContentBelow && <ScrollHint colour={hintColour} hasChevron={hasChevron} />}
    </>
  );
}
