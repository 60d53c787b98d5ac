/** Returns `items` without `item` when it is present, and with it appended otherwise. */
export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];
