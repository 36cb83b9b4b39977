import { renderHook } from '@testing-library/react-native';

import { useColoredLines } from '../useColoredLines';

const TOP_LINES = { firstIndex: 0, endIndex: 80 };
const SCROLLED_LINES = { firstIndex: 30, endIndex: 140 };

function scrollWithSelection(selection) {
  const { result, rerender } = renderHook((lines) => useColoredLines(lines, selection), {
    initialProps: TOP_LINES,
  });
  rerender(SCROLLED_LINES);
  return result.current;
}

describe('useColoredLines', () => {
  it('follows scrolling while there is only a caret', () => {
    expect(scrollWithSelection({ start: 5, end: 5 })).toEqual(SCROLLED_LINES);
  });

  it('ignores scrolling while a range is selected', () => {
    expect(scrollWithSelection({ start: 5, end: 9 })).toEqual(TOP_LINES);
  });
});
