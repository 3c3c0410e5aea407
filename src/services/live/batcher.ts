import { createThrottle } from '../../utils';

/** Passes on a lone item at once, and the items of a burst together, once per `intervalMs`. */
export function createBatcher<Item>(
  onBatch: (items: Item[]) => void,
  intervalMs: number
) {
  const items: Item[] = [];
  const throttle = createThrottle(() => onBatch(items.splice(0)), intervalMs);

  function add(item: Item) {
    items.push(item);
    throttle.run();
  }

  return { add, cancel: throttle.cancel };
}
