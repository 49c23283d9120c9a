import {fillText} from '@sevabahi/rules/texts/fillText.js';
import {REFUSALS} from '@sevabahi/rules/texts/index.js';
import {copyRows} from '../../db/copy.js';
import {readPage} from '../../db/paging.js';
import {sql} from '../../db/sql.js';
import {describeProblem} from './reader/cells.js';
import {storable} from './reader/RowProblem.js';

/** Written apart from the import's transaction, which a preview rolls back. */
export async function keepErrorRows(context, {id, header}, rows, preview) {
  if (rows.length > 0) {
    const errors = rows.map(row => ({
      rowNumber: row.number,
      problem: describeProblem(row, header),
      cells: row.cells
        .slice(0, row.cells.findLastIndex(Boolean) + 1)
        .map(storable),
    }));
    await context.db.transaction(db =>
      copyRows(db, 'import_errors', ['rowNumber', 'problem', 'cells'], errors, {
        importId: id,
        preview,
      }),
    );
  }
}

export const clearErrorRows = ({db}, id, preview) =>
  db.run(
    sql`delete from import_errors where import_id = ${id} and preview = ${preview}`,
  );

function inEnglish({code, values, column, value}) {
  const reason = fillText(REFUSALS[code][1], values);
  return column ? `${column}${value ? ` “${value}”` : ''}: ${reason}` : reason;
}

/** One page of {row, code, message, values, column, value}, and each row's `cells` if asked. */
export async function listErrorRows(
  {db},
  {id, state},
  {withCells = false, ...page},
) {
  const {items, next} = await readPage(
    db,
    sql`
      select row_number, problem, case when ${withCells} then cells end as cells from import_errors
      where import_id = ${id} and preview = ${state === 'previewed'} and ${state !== 'received'}`,
    {...page, by: ['rowNumber']},
  );
  return {
    items: items.map(({rowNumber, problem, cells}) => ({
      row: rowNumber,
      ...problem,
      message: inEnglish(problem),
      ...(cells && {cells}),
    })),
    next,
  };
}
