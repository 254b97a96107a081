import clamp from 'lodash/clamp';

import { getWeekday } from 'utils/time';

const CELL_GAP = 4;
const ROW_HEIGHT = 28;
const HEADER_HEIGHT = 20;

/**
 * Lays out dayCount days from firstDay in rows of one week, under a header row. Columns start on firstWeekday.
 * getCell(index) returns the rectangle of a day. getIndexAt(x, y) is its inverse, and can be out of bounds.
 */
export function layOutCalendar({ firstDay, dayCount, firstWeekday, width }) {
  const leadingCellCount = (getWeekday(firstDay) - firstWeekday + 7) % 7;
  const rowCount = Math.ceil((leadingCellCount + dayCount) / 7);
  const columnWidth = width / 7;

  return {
    width,
    height: HEADER_HEIGHT + rowCount * ROW_HEIGHT,
    /** The centre of each column's heading, and a day that has its weekday. */
    headings: Array.from({ length: 7 }, (_, column) => ({
      day: firstDay - leadingCellCount + column,
      x: (column + 0.5) * columnWidth,
      y: (HEADER_HEIGHT - CELL_GAP) / 2,
    })),
    getCell: (index) => ({
      x: ((leadingCellCount + index) % 7) * columnWidth + CELL_GAP / 2,
      y: HEADER_HEIGHT + Math.floor((leadingCellCount + index) / 7) * ROW_HEIGHT + CELL_GAP / 2,
      width: columnWidth - CELL_GAP,
      height: ROW_HEIGHT - CELL_GAP,
    }),
    getIndexAt(x, y) {
      const column = clamp(Math.floor(x / columnWidth), 0, 6);
      const row = clamp(Math.floor((y - HEADER_HEIGHT) / ROW_HEIGHT), 0, rowCount - 1);
      return row * 7 + column - leadingCellCount;
    },
  };
}
