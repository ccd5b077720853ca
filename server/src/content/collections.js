/** Map.groupBy, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();

  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }

  return groups;
}

/** Calls `task` for every item, `concurrency` at a time. It settles only after every running task has ended. */
export async function forEachConcurrently(items, concurrency, task) {
  const queue = items.values();

  async function runWorker() {
    for (const item of queue) {
      await task(item);
    }
  }

  const workers = Array.from({ length: concurrency }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

export function pickProperties(object, propertyNames) {
  return Object.fromEntries(propertyNames.map(propertyName => [propertyName, object[propertyName]]));
}
