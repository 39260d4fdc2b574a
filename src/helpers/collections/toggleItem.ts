/** Returns `items` without `item` if it has it, and with `item` appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
