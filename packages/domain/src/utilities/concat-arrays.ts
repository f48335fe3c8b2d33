/** For few arrays of many items, on which `flat` and `flatMap` are many times slower. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
