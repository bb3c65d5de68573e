export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the item at `index`, or the first or last item if `index` is out of range. */
export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[clampValue(index, 0, items.length - 1)];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of an array of length ${items.length}`);
  }
  return item;
}

/** `getClampedItem` for numbers. Sharing it with arrays of objects would make V8 box every number. */
export function getClampedValue(values: readonly number[], index: number): number {
  return values[clampValue(index, 0, values.length - 1)] ?? NaN;
}

/** Returns the value at a fractional `index`. */
export function interpolateAtIndex(values: readonly number[], index: number): number {
  const lowerIndex = Math.floor(index);
  return interpolateValue(
    getClampedValue(values, lowerIndex),
    getClampedValue(values, lowerIndex + 1),
    index - lowerIndex,
  );
}

/** Returns the fractional index of `value` in `ascendingValues`, by binary search. */
export function findFractionalIndex(ascendingValues: readonly number[], value: number): number {
  let lowerIndex = 0;
  let upperIndex = ascendingValues.length - 1;
  while (upperIndex - lowerIndex > 1) {
    const middleIndex = (lowerIndex + upperIndex) >> 1;
    if (getClampedValue(ascendingValues, middleIndex) <= value) lowerIndex = middleIndex;
    else upperIndex = middleIndex;
  }
  const lowerValue = getClampedValue(ascendingValues, lowerIndex);
  const range = getClampedValue(ascendingValues, upperIndex) - lowerValue;
  return range > 0 ? lowerIndex + clampValue((value - lowerValue) / range, 0, 1) : lowerIndex;
}
