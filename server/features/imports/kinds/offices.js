import {randomUUID} from 'node:crypto';
import {copyRows} from '../../../db/copy.js';
import {sql} from '../../../db/sql.js';
import {optional, required, text} from '../reader/columns.js';
import {RowProblem} from '../reader/RowProblem.js';
import {loadOfficeDirectory, nameKey, officeKey} from './officeDirectory.js';

const DEEPEST = 20;

/** Puts each row after every row that could be its parent, and marks those whose parents go round in a circle. */
function parentsFirst(rows, {offices}) {
  const ordered = rows.filter(row => row.problem);
  let waiting = rows.filter(row => !row.problem);
  for (let depth = 0; depth < DEEPEST && waiting.length > 0; depth++) {
    const toCome = new Set(waiting.map(({given}) => nameKey(given.name)));
    const waits = ({given: {parentOffice = ''}}) =>
      toCome.has(nameKey(parentOffice.split('>').at(-1)));
    waiting.filter(row => !waits(row)).forEach(row => ordered.push(row));
    waiting = waiting.filter(waits);
  }
  for (const row of waiting) {
    if (offices.matching(row.given.parentOffice).length === 0) {
      row.problem = new RowProblem('import_office_circle', {max: DEEPEST}).at(
        'parentOffice',
      );
    }
  }
  return ordered.concat(waiting);
}

export default {
  columns: {
    name: required(text(), 'officeName', 'nameOfOffice', 'office'),
    // Without this header, any list of names would pass for a list of offices.
    parentOffice: {
      ...optional(text(1000), 'parentOfficeName', 'parent', 'reportsTo'),
      inHeader: true,
    },
  },
  mostRows: 100_000,
  load: async context => ({offices: await loadOfficeDirectory(context)}),
  arrange: parentsFirst,

  shape({name, parentOffice}, {offices}) {
    const parent = parentOffice && offices.named(parentOffice, 'parentOffice');
    const office = {
      id: randomUUID(),
      name,
      parentOfficeId: parent?.id ?? null,
      parentOfficeName: parent?.name,
    };
    offices.add(office);
    return office;
  },

  keyOf: officeKey,
  findPresent: ({db}) =>
    db.all(sql`select name, parent_office_id from offices`),
  save: ({db, now}, offices) =>
    copyRows(db, 'offices', ['id', 'name', 'parentOfficeId'], offices, {
      createdAt: now,
    }),
  entity: 'office',
};
