import {setImmediate as letOthersRun} from 'node:timers/promises';
import {lockEmployees} from '../../registers/employees.js';
import {auditNewRecords} from '../../registers/legacyRecords.js';
import {keepErrorRows} from './errorRows.js';
import {KINDS} from './kinds/index.js';
import {employeeIdsOf, findEmployees} from './kinds/references.js';
import {readCells} from './reader/cells.js';
import {TILL_DATE} from './reader/columns.js';
import {createDateTally, refuseMonthFirst} from './reader/dates.js';
import {attempt, RowProblem} from './reader/RowProblem.js';
import {rowsOf} from './storedFile.js';

const SAMPLE_ROWS = 5;
const ROWS_BETWEEN_PAUSES = 100;

const good = rows => rows.filter(row => !row.problem);
const recordsOf = rows => rows.map(row => row.record);

async function forEachGently(rows, step) {
  for (const [index, row] of rows.entries()) {
    step(row);
    if (index % ROWS_BETWEEN_PAUSES === 0) {
      await letOthersRun();
    }
  }
}

async function* allAtOnce(chunks) {
  const all = [];
  for await (const rows of chunks) {
    all.push(rows);
  }
  yield all.flat();
}

/** Gives each row its `record` or its `problem`, from what was on record before the import began. */
async function* readRecords(context, kind, file, chunks) {
  const {places} = file.header;
  const columns = Object.entries(kind.columns).filter(
    ([name]) => name in places,
  );
  for await (let rows of kind.arrange ? allAtOnce(chunks) : chunks) {
    if (rows.length === 0) {
      continue;
    }
    file.narrowest ??= rows.reduce(
      (least, {cells}) => Math.min(least, cells.length),
      Infinity,
    );
    const people = await findEmployees(
      context,
      rows.map(({cells}) => cells[places.employeeCode]),
    );
    rows.forEach((row, index) => (row.given = people[index]));
    await forEachGently(rows, row => readCells(row, columns, file));
    rows = kind.arrange?.(rows, file) ?? rows;
    await forEachGently(good(rows), row =>
      attempt(row, () => (row.record = kind.shape(row.given, file, row.cells))),
    );
    await kind.link?.(context, recordsOf(good(rows)));
    yield rows;
  }
}

/** The rows to save. Earlier rows of the file are on record by now, so a repeat is found like any other. */
async function sortOutNew(context, kind, rows) {
  const records = recordsOf(rows);
  if (kind.locksEmployees) {
    await lockEmployees(context, employeeIdsOf(records));
  }
  const found = await kind.findPresent(context, records);
  const present = new Map(found.map(record => [kind.keyOf(record), record]));
  const admit = await kind.admit?.(context, records);
  const fresh = [];
  for (const row of rows) {
    attempt(row, () => {
      const {record, given} = row;
      const key = kind.keyOf(record);
      if (present.has(key)) {
        const column = kind.differsAt?.(record, present.get(key), given);
        if (column) {
          throw new RowProblem('import_conflict').at(column);
        }
        return;
      }
      if (record.employeeId === context.actor.id) {
        throw new RowProblem('own_record').at('employeeCode');
      }
      admit?.(record);
      present.set(key, record);
      fresh.push(row);
    });
  }
  return fresh;
}

async function save(context, kind, records, {id, fileName}, preview) {
  await ((preview && kind.rehearse) || kind.save)(context, records, id);
  if (kind.entity && !preview) {
    const entries = records.map(record => ({
      entityId: record.id,
      employeeId: kind.entity === 'employee' ? record.id : record.employeeId,
      after: record,
    }));
    await auditNewRecords(context, kind.entity, entries, fileName);
  }
}

const sampleOf = ({number, given}, {columns}, file) => ({
  row: number,
  fullName: given.employee?.fullName,
  values: Object.entries(columns)
    .filter(([name]) => name in given)
    .map(([name, {format, show}]) => ({
      name,
      value: show?.(given[name], file) ?? given[name],
      format: given[name] === TILL_DATE && format !== 'text' ? 'word' : format,
    })),
});

function otherColumnsOf(kind, file) {
  const titles = file.header.others.map(({title}) => title);
  const isUsed = title => kind.usesOtherColumn?.(title, file);
  return {
    keptColumns: titles.filter(isUsed),
    ignoredColumns: titles.filter(title => !isUsed(title)),
  };
}

/**
 * Reads, checks and saves a stored file, and gives its counts and sample rows. It
 * writes through `inTransaction`, and meanwhile reads the next piece through
 * `context`, so that the server and the database work at the same time.
 */
export async function runPipeline(
  context,
  inTransaction,
  upload,
  {preview, onRead},
) {
  const kind = KINDS[upload.kind];
  const file = {
    header: upload.header,
    today: context.today,
    dates: createDateTally(),
    ...(await kind.load?.(context, upload.header)),
  };
  const outcome = {
    saved: 0,
    duplicates: 0,
    errorCount: 0,
    unplaced: 0,
    samples: [],
    ...otherColumnsOf(kind, file),
  };

  async function write(rows) {
    const fresh = await sortOutNew(inTransaction, kind, good(rows));
    await save(inTransaction, kind, recordsOf(fresh), upload, preview);
    const bad = rows.filter(row => row.problem);
    await keepErrorRows(context, upload, bad, preview);
    outcome.saved += fresh.length;
    outcome.errorCount += bad.length;
    outcome.duplicates += rows.length - fresh.length - bad.length;
    outcome.unplaced += fresh.filter(row => row.record.unplaced).length;
    outcome.samples.push(
      ...fresh
        .slice(0, SAMPLE_ROWS - outcome.samples.length)
        .map(row => sampleOf(row, kind, file)),
    );
  }

  await kind.begin?.(inTransaction);
  const chunks = readRecords(
    context,
    kind,
    file,
    rowsOf(context, upload, onRead),
  );
  let next = await chunks.next();
  while (!next.done) {
    const both = [chunks.next(), write(next.value)];
    // If one fails, the other must end before the transaction does.
    await Promise.allSettled(both);
    [next] = await Promise.all(both);
  }
  refuseMonthFirst(file.dates);
  await kind.afterSaving?.(inTransaction);
  return outcome;
}
