export interface CommonEnds {
  prefixLength: number;
  suffixLength: number;
}

/** Returns how many items two lists share by reference at each end. The ends do not overlap. */
export function measureCommonEnds<Item>(
  first: readonly Item[],
  second: readonly Item[],
): CommonEnds {
  const shorterLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < shorterLength && first[prefixLength] === second[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < shorterLength &&
    first[first.length - 1 - suffixLength] === second[second.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return { prefixLength, suffixLength };
}
