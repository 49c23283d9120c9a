import {sql} from '../../../db/sql.js';
import {RowProblem} from '../reader/RowProblem.js';
import {tidyCell} from '../reader/text.js';

export const nameKey = name => tidyCell(name).toLowerCase();

export const officeKey = ({name, parentOfficeId}) =>
  `${parentOfficeId} ${nameKey(name)}`;

/**
 * Every office by name. Offices under different parents may share one, so a cell
 * can also give a path: `Dewas > Block Office`.
 */
export async function loadOfficeDirectory({db}) {
  const byKey = new Map();
  const byName = new Map();

  function add(office) {
    if (!byKey.has(officeKey(office))) {
      byKey.set(officeKey(office), office);
      const namesakes = byName.get(nameKey(office.name)) ?? [];
      namesakes.push(office);
      byName.set(nameKey(office.name), namesakes);
    }
  }

  const stepDown = (parents, name) =>
    parents.flatMap(
      parent => byKey.get(officeKey({name, parentOfficeId: parent.id})) ?? [],
    );

  function matching(cell) {
    const whole = cell.toLowerCase();
    const [top, ...below] = byName.has(whole) ? [whole] : whole.split(/ ?> ?/);
    return below.reduce(stepDown, byName.get(top) ?? []);
  }

  (await db.all(sql`select id, name, parent_office_id from offices`)).forEach(
    add,
  );
  return {
    add,
    matching,
    /** The one office that the cell in `column` names. */
    named(cell, column) {
      const offices = matching(cell);
      if (offices.length !== 1) {
        throw new RowProblem(
          offices.length ? 'import_unclear_office' : 'import_unknown_office',
        ).at(column);
      }
      return offices[0];
    },
  };
}
