export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

export function swapItems<Item>(items: Item[], first: Item, second: Item): Item[] {
  return items.map(item => {
    if (item === first) {
      return second;
    }
    return item === second ? first : item;
  });
}

/** The index that a row dragged by `distance` would take. It passes a row at that row's midpoint. */
export function findDropIndex(rowHeights: number[], fromIndex: number, distance: number): number {
  const direction = distance < 0 ? -1 : 1;
  let index = fromIndex;
  let remainingDistance = Math.abs(distance);
  let nextHeight = rowHeights[index + direction];
  while (nextHeight !== undefined && remainingDistance > nextHeight / 2) {
    remainingDistance -= nextHeight;
    index += direction;
    nextHeight = rowHeights[index + direction];
  }
  return index;
}
