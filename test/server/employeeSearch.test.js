import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createWorld} from '../support/world.js';

const NAMES = [
  'Sunita Sharma',
  'SUNITA VERMA',
  'Kumari Sunita',
  'Meena Meena',
  'Anita Meena',
  'सुनीता शर्मा',
  'Ram 100%_sure',
];

const world = await createWorld();
const employees = [world.admin, world.officer];
for (const fullName of [...NAMES, ...NAMES]) {
  employees.push(await world.addEmployee({fullName}));
}

async function searchAllPages(q) {
  const found = [];
  let after = '';
  do {
    const query = new URLSearchParams({q, after, limit: 3});
    const page = await world.admin.get(`/admin/employees?${query}`);
    found.push(...page.items);
    after = page.next;
  } while (after);
  return found;
}

const getSearchText = ({fullName, employeeCode, mobile}) =>
  `${fullName} ${employeeCode} ${mobile}`;

const getSortedIds = items => items.map(({id}) => id).sort();

test('a search lists each employee whose name, code or mobile contains q, once', async () => {
  const anySubstring = fc
    .tuple(
      fc.constantFrom(...employees.map(getSearchText)),
      fc.oneof(fc.constant(0), fc.nat(18)),
      fc.integer({min: 2, max: 16}),
    )
    .map(([text, start, length]) => text.slice(start, start + length).trim());
  for (const q of fc.sample(anySubstring, {seed: 1972, numRuns: 80})) {
    const expected = employees.filter(employee =>
      getSearchText(employee).toLowerCase().includes(q.toLowerCase()),
    );
    assert.deepEqual(
      getSortedIds(await searchAllPages(q)),
      getSortedIds(expected),
      `q=${q}`,
    );
  }
});

test('matches at the start and inside a name are listed together by name', async () => {
  const found = await searchAllPages('sunita');
  assert.deepEqual(
    found.map(({fullName}) => fullName),
    ['Kumari Sunita', 'Sunita Sharma', 'SUNITA VERMA'].flatMap(name => [
      name,
      name,
    ]),
  );
});
