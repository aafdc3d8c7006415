type Column = Uint16Array | Uint32Array | Float64Array;

/** A copy of `column` with room for `length` values. */
export function resized<T extends Column>(column: T, length: number): T {
  const copy = new (column.constructor as new (length: number) => T)(length);
  copy.set(column.subarray(0, length));
  return copy;
}

/** `column` itself if `index` is within it, otherwise a longer copy. */
export const grown = <T extends Column>(column: T, index: number): T =>
  index < column.length ? column : resized(column, Math.ceil((index + 4) * 1.5));
