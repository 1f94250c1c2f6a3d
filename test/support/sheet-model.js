// A reference implementation of the column edits on a plain array with one
// string per frame: '3' is drawing 3, '3*' is a key and '.' is blank. Indexes are
// 0-based and end indexes are exclusive. Every function mutates `cells`, which
// must end in enough blanks for the edit.

const BLANK = '.';

const stripKey = (cell) => cell.replace('*', '');

const isHeld = (cells, index) =>
  index > 0 &&
  cells[index] !== BLANK &&
  cells[index] === stripKey(cells[index - 1]);

const isFirstCell = (cells, index) =>
  cells[index] !== BLANK && !isHeld(cells, index);

const findStart = (cells, index) =>
  isHeld(cells, index) ? findStart(cells, index - 1) : index;

const findEnd = (cells, index) =>
  isHeld(cells, index + 1) ? findEnd(cells, index + 1) : index + 1;

const findPreviousExposed = (cells, index) =>
  cells.slice(0, index).findLastIndex((cell) => cell !== BLANK);

const createHold = (firstCell, length) => [
  firstCell,
  ...Array(length - 1).fill(stripKey(firstCell)),
];

// Replaces cells [start, end). A shorter replacement is padded with blanks; each
// extra cell of a longer one consumes the nearest later blank.
function replaceCells(cells, start, end, replacement) {
  cells.fill(BLANK, start, end);
  replacement.forEach((cell, offset) => {
    cells.splice(cells.indexOf(BLANK, start + offset), 1);
    cells.splice(start + offset, 0, cell);
  });
}

export function setHold(cells, index, length) {
  const start = findStart(cells, index);
  replaceCells(
    cells,
    start,
    findEnd(cells, index),
    createHold(cells[start], length),
  );
}

export function exposeDrawing(cells, index, number) {
  const end = findEnd(cells, index);
  const firstCell = cells[index].replace(/[\d.]+/, number);
  replaceCells(cells, index, end, createHold(firstCell, end - index));
}

export function addNextDrawing(cells, index, number, step) {
  const end = findEnd(cells, index);
  if (isFirstCell(cells, index)) {
    replaceCells(cells, index, end, [
      ...createHold(cells[index], step),
      ...createHold(number, Math.max(end - index - step, step)),
    ]);
  } else {
    const length = cells[index] === BLANK ? step : end - index;
    replaceCells(cells, index, end, createHold(number, length));
  }
}

export function duplicateDrawing(cells, index, number) {
  const end = findEnd(cells, index);
  if (isHeld(cells, index)) exposeDrawing(cells, index, number);
  else replaceCells(cells, end, end, createHold(number, end - index));
}

export function clearExposure(cells, index) {
  cells.fill(BLANK, index, findEnd(cells, index));
}

export function toggleKey(cells, index) {
  const cell = cells[index];
  cells[index] = cell.endsWith('*') ? stripKey(cell) : `${cell}*`;
}

// Moves the exposure's start one frame sooner.
export function advanceStart(cells, index) {
  const start = findStart(cells, index);
  if (start === 0 || isFirstCell(cells, start - 1)) return;
  cells.splice(start - 1, 2, ...createHold(cells[start], 2));
}

export function closeGap(cells, index) {
  if (cells[index] !== BLANK) return;
  const start = findPreviousExposed(cells, index) + 1;
  cells.splice(
    start,
    cells.slice(start).findIndex((cell) => cell !== BLANK),
  );
}

export function insertFrames(cells, start, end) {
  const cell = isHeld(cells, start) ? cells[start] : BLANK;
  cells.splice(start, 0, ...Array(end - start).fill(cell));
}

export function deleteFrames(cells, start, end) {
  const holdStart = findStart(cells, end);
  if (holdStart >= start) cells[end] = cells[holdStart];
  cells.splice(start, end - start);
}

export function repeatRange(cells, start, end, count) {
  replaceCells(
    cells,
    end,
    end,
    Array(count).fill(cells.slice(start, end)).flat(),
  );
}
