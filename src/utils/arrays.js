/**
 * Returns the items that are not in otherItems. Neither array may repeat an item.
 * It skips their common start and end, which after a commit are nearly everything.
 */
export function subtractItems(items, otherItems) {
  let start = 0;
  while (start < items.length && items[start] === otherItems[start]) {
    start += 1;
  }
  let end = items.length;
  let otherEnd = otherItems.length;
  while (end > start && items[end - 1] === otherItems[otherEnd - 1]) {
    end -= 1;
    otherEnd -= 1;
  }
  const otherSet = new Set(otherItems.slice(start, otherEnd));
  return items.slice(start, end).filter((item) => !otherSet.has(item));
}
