const SHOWN_LENGTH = 60;

/** Why one row cannot be saved. It is no Error: a file can hold a million, and stack traces are slow. */
export class RowProblem {
  constructor(code, values = {}) {
    this.code = code;
    this.values = values;
  }

  /** Names the column at fault, or gives its place if it is one of the file's own. */
  at(column) {
    this.column = column;
    return this;
  }
}

/** A cell's text, fit to be stored and quoted in a message. */
export const storable = text => text.replaceAll('\0', '\ufffd').toWellFormed();

export const quoted = text =>
  storable(
    text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text,
  );

/** Runs a step of reading a row. The first problem that any step finds is the row's. */
export function attempt(row, step) {
  try {
    step();
  } catch (problem) {
    if (!(problem instanceof RowProblem)) {
      throw problem;
    }
    row.problem ??= problem;
  }
}

/** Lays any problem that `read` finds at this column. */
export function inColumn(column, read) {
  try {
    return read();
  } catch (problem) {
    throw problem instanceof RowProblem ? problem.at(column) : problem;
  }
}
