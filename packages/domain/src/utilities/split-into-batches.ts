/** Keeps the order of `items`. Only the last batch can have fewer than `batchSize`. */
export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_value, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
