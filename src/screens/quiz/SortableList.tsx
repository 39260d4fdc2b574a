import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/useAnnouncement';
import { findDropIndex, moveItem, swapItems } from '../../helpers/quiz/reorderItems';
import { useServices } from '../../providers/ServicesProvider';
import { SPACING } from '../../theme/metrics';
import { ChoiceTile } from './ChoiceTile';
import { DraggableRow } from './DraggableRow';

type Drag = { fromIndex: number; toIndex: number; height: number };

function getRowOffset(index: number, drag: Drag | undefined): number {
  if (drag && index > drag.fromIndex && index <= drag.toIndex) {
    return -drag.height;
  }
  return drag && index < drag.fromIndex && index >= drag.toIndex ? drag.height : 0;
}

type Props = { items: string[]; onReorder(items: string[]): void };

/** Reorders by dragging a handle, or by tapping two items to swap them, which a screen reader can do. */
export function SortableList({ items, onReorder }: Props): ReactElement {
  const { haptics } = useServices();
  const heightsByItem = useRef<Record<string, number>>({});
  const [drag, setDrag] = useState<Drag>();
  const [dropCount, setDropCount] = useState(0);
  const [selectedItem, setSelectedItem] = useState<string>();
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);

  function measureDrag(fromIndex: number, distance: number): Drag {
    const heights = items.map(item => heightsByItem.current[item] ?? 0);
    return {
      fromIndex,
      toIndex: findDropIndex(heights, fromIndex, distance),
      height: heights[fromIndex] ?? 0,
    };
  }

  function followDrag(fromIndex: number, distance: number): void {
    const nextDrag = measureDrag(fromIndex, distance);
    if (nextDrag.toIndex !== drag?.toIndex) {
      haptics.playFeedback('selection');
      setDrag(nextDrag);
    }
  }

  function dropItem(fromIndex: number, distance: number): void {
    const { toIndex } = measureDrag(fromIndex, distance);
    setDrag(undefined);
    setSelectedItem(undefined);
    setDropCount(dropCount + 1);
    if (toIndex !== fromIndex) {
      onReorder(moveItem(items, fromIndex, toIndex));
    }
  }

  function selectOrSwap(item: string): void {
    setSelectedItem(selectedItem === undefined ? item : undefined);
    if (selectedItem !== undefined && selectedItem !== item) {
      onReorder(swapItems(items, selectedItem, item));
      setAnnouncement(`${selectedItem} is now number ${items.indexOf(item) + 1}`);
    }
  }

  return (
    // A drop remounts the rows, so their offsets vanish in the same frame as their order changes.
    <View key={dropCount} style={styles.list}>
      {items.map((item, index) => (
        <DraggableRow
          key={item}
          testID={`drag-handle-${index}`}
          isDragged={drag?.fromIndex === index}
          offset={getRowOffset(index, drag)}
          onHeightChange={height => (heightsByItem.current[item] = height)}
          onDrag={distance => followDrag(index, distance)}
          onDrop={distance => dropItem(index, distance)}
        >
          <ChoiceTile
            role="checkbox"
            aria-checked={item === selectedItem}
            accessibilityHint={
              selectedItem === undefined
                ? 'Selects this item to swap'
                : 'Swaps with the selected item'
            }
            text={item}
            marker={String(index + 1)}
            labelPrefix={`${index + 1}: `}
            state={item === selectedItem || drag?.fromIndex === index ? 'selected' : 'idle'}
            trailing={<View style={styles.handleSpace} />}
            onPress={() => selectOrSwap(item)}
          />
        </DraggableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -SPACING.sm },
  handleSpace: { width: SPACING.lg },
});
