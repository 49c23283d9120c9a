import {attempt, inColumn, quoted, RowProblem} from './RowProblem.js';
import {isBlank} from './text.js';

const TOTAL = /^((grand |sub-? ?)?totals?|कुल|योग|कुल योग)(:.*)?$/i;

const splitsANumber = cells =>
  cells.some(
    (cell, place) =>
      /(^|\D)\d{1,3}$/.test(cell) && /^\d{3}(\.\d+)?$/.test(cells[place + 1]),
  );

/**
 * A separator inside an unquoted cell moves every later cell one column on. It
 * shows as a row that is wider than both the header and the file's narrowest row.
 */
function isShifted({cells}, {header: {titles}, narrowest}) {
  const named = titles.findLastIndex(Boolean) + 1;
  return (
    cells.findLastIndex(Boolean) >= named ||
    (cells.length > titles.length &&
      (cells.length > narrowest || splitsANumber(cells)))
  );
}

/** Reads a row's cells into what it has `given`. Every cell is read, since each date counts towards the file's order. */
export function readCells(row, columns, file) {
  const {given, cells} = row;
  file.row = row.number;
  if (!given.employee && TOTAL.test(cells.find(Boolean))) {
    row.problem = new RowProblem('import_totals_row');
    return;
  }
  if (isShifted(row, file)) {
    row.problem = new RowProblem('import_extra_cells');
    return;
  }
  for (const [name, column] of columns) {
    const cell = cells[file.header.places[name]] ?? '';
    if (!isBlank(cell)) {
      attempt(row, () => {
        given[name] = inColumn(name, () => column.read(cell, given, file));
      });
    } else if (column.nilIsZero && /^nil$/i.test(cell)) {
      given[name] = 0;
    } else if (column.required) {
      row.problem ??= new RowProblem('import_missing_value').at(name);
    }
  }
}

/** A row's problem as it is stored and sent: {code, values}, with the column and the cell at fault. */
export function describeProblem(
  {problem: {code, values, column}, cells},
  {titles, places},
) {
  const place = typeof column === 'number' ? column : places[column];
  return {
    code,
    values,
    column: titles[place] ?? column,
    value: cells[place] ? quoted(cells[place]) : undefined,
  };
}
