import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatDate} from '@sevabahi/rules/dates.js';
import {formatRupees} from '@sevabahi/rules/money.js';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {rupees} from '../../server/features/imports/reader/columns.js';
import {
  createDateTally,
  readDate,
} from '../../server/features/imports/reader/dates.js';
import {eventsOf, importCsv, summary, tryImport} from '../support/imports.js';
import {anyDate, holdsForAll} from '../support/properties.js';
import {assertRefused, createWorld} from '../support/world.js';

const {admin, addEmployee} = await createWorld();
const HEADER = 'employeeCode,type,effectiveDate';

/** Imports lines in which @ stands for a new employee's code. */
async function importFor(lines, fields) {
  const person = await addEmployee(fields);
  const result = await importCsv(
    admin,
    [lines].flat().join('\n').replaceAll('@', person.employeeCode),
  );
  return {...result, events: await eventsOf(admin, person)};
}

const COLUMNS = `${HEADER},basicPay,toDate,remarks`;
const AS_PEOPLE_SAVE_IT = {
  'a clean file': `${COLUMNS}\n@,payRevision,2019-04-03,123100,,वेतन वृद्धि\n`,
  'a byte-order mark and CRLF': `\ufeff${COLUMNS}\r\n@,payRevision,2019-04-03,123100,,वेतन वृद्धि\r\n`,
  'old Mac line ends and empty rows': `${COLUMNS}\r\r,,,,,\r  \r@,payRevision,2019-04-03,123100,,वेतन वृद्धि`,
  'semicolons and lakh commas': `sep=;\n${COLUMNS.replaceAll(',', ';')}\n@;payRevision;03.04.2019;1,23,100;-;वेतन वृद्धि`,
  'tabs and a rupee sign': `${COLUMNS.replaceAll(',', '\t')}\n@\tpayRevision\t3-Apr-19\t₹123100.00\t\t"वेतन वृद्धि"`,
  'title rows, other headers and another order':
    'कृषि विभाग, "2019" list\n\nRemarks,To Date,Basic Pay (Rs.),EFFECTIVE_DATE,Type,Employee Code\nवेतन वृद्धि,N.A.,"123,100",3rd April 2019,PAY REVISION,@',
  'stray spaces and a trailing comma': `${COLUMNS}\n @ , pay-revision , 03/04/2019 00:00, "Rs. 1,23,100/-" ,, वेतन\u00a0 वृद्धि,`,
  'Hindi digits and a repeated header': `${COLUMNS}\n${COLUMNS}\n@,payRevision,३ अप्रैल २०१९,१२३१००,,वेतन वृद्धि`,
  'a ruled line and an exponent with every digit': `${COLUMNS}\n---,---\n@,payRevision,2019/4/3,1.23100E+05,,वेतन वृद्धि`,
  'details as JSON': `${HEADER},details\n@,payRevision,2019-04-03,"{""basicPay"": 123100, ""remarks"": ""वेतन वृद्धि""}"`,
  'column aliases as JSON keys': `Emp. No.,Event,Effective From,Details\n@,payRevision,2019-04-03,"{""basic"": 123100, ""Remark"": ""वेतन वृद्धि""}"`,
};

for (const [name, file] of Object.entries(AS_PEOPLE_SAVE_IT)) {
  test(`reads ${name}`, async () => {
    const {errors, events} = await importFor(file);
    assert.deepEqual(errors, []);
    assert.deepEqual(
      events.map(({type, effectiveDate, details}) => [
        type,
        effectiveDate,
        details,
      ]),
      [['payRevision', '2019-04-03', {basicPay: 123100, remarks: 'वेतन वृद्धि'}]],
    );
  });
}

test('dates are day first, and a short year fits the working life', async () => {
  const dates = [
    '03/04/1998',
    '25.04.1998',
    '1-1-99',
    '31-Dec-2019',
    '31-Dec-19',
  ];
  const {events} = await importFor([
    `${HEADER},remarks`,
    ...dates.map(date => `@,other,${date},${date}`),
  ]);
  assert.deepEqual(
    events.map(event => event.effectiveDate),
    ['1998-04-03', '1998-04-25', '1999-01-01', '2019-12-31', '2019-12-31'],
  );
});

test('any date and any amount reads back, however it is written', () => {
  const given = {dateOfBirth: '1970-06-15'};
  holdsForAll(
    anyDate('1984-01-01', '2050-12-31'),
    fc.integer({min: 1, max: 1e8}),
    (date, amount) => {
      const [year, month, day] = date.split('-');
      for (const written of [
        `${day}/${month}/${year}`,
        `${+day}.${+month}.${year.slice(2)}`,
        formatDate(date),
      ]) {
        assert.equal(
          readDate(written, given, {dates: createDateTally()}),
          date,
        );
      }
      for (const written of [
        formatRupees(amount),
        amount.toLocaleString('en-US'),
        amount.toFixed(2),
      ]) {
        assert.equal(rupees().read(written), amount);
      }
    },
  );
});

test('the effective date is not taken from a plain Date column beside it', async () => {
  const {events} = await importFor([
    'employeeCode,type,Order No,Date,Date of effect',
    '@,promotion,17,2019-06-20,2019-04-03',
  ]);
  assert.equal(events[0].effectiveDate, '2019-04-03');
});

test('one month-first date in a day-first file is only a row error', async () => {
  const dates = ['25/04/2008', '13/01/2009', '03/04/2010', '12/25/2011'];
  const result = await importFor([
    HEADER,
    ...dates.map(date => `@,other,${date}`),
  ]);
  assert.deepEqual(summary(result), {
    saved: 3,
    duplicates: 0,
    errors: ['5 import_invalid_date'],
  });
});

const REFUSED_FILES = [
  [
    'import_month_first',
    [
      `${HEADER},toDate`,
      'X,other,25/1/1998,4/3/1998',
      'X,other,25/1/1999,4/30/1999',
      'X,other,25/1/2000,5/31/2000',
      'X,other,25/1/2001,6/30/2001',
    ],
    /month first: row 3 has 4\/30\/1999/,
  ],
  [
    'import_month_first',
    `${HEADER}\nX,other,4/3/1998\nX,other,1/31/2004`,
    /month first: row 3 has 1\/31\/2004/,
  ],
  [
    'import_missing_columns',
    'name,phone\nAsha,98',
    /employeeCode, type, effectiveDate/,
  ],
  [
    'import_missing_columns',
    'Staff\nEmployee Code;Type\nX;other',
    /: effectiveDate\./,
  ],
  [
    'import_not_utf8',
    Buffer.from(`\ufeff${HEADER}`, 'utf16le'),
    /save as CSV UTF-8/,
  ],
  [
    'import_not_utf8',
    Buffer.from(`${HEADER}\nX,other,é`, 'latin1'),
    /save as CSV UTF-8/,
  ],
  ['import_no_rows', '', /no rows/],
  ['import_no_rows', `${HEADER}\n,,\n`, /no rows/],
  [
    'import_column_twice',
    `${HEADER},Effective Date\nX,other,1,2`,
    /Effective Date/,
  ],
  ['import_broken_quotes', `${HEADER}\n\nX,other,"1\nX,other,"2"`, /Row 3 /],
  ['import_broken_quotes', `${HEADER}\nX,other,"1\nX,other,2`, /Row 2 /],
  ['import_row_too_long', `${HEADER}\n${','.repeat(300_000)}`, /Row 2 /],
];

for (const [code, file, message] of REFUSED_FILES) {
  test(`refuses a whole file with ${code} ${message}`, async () => {
    const answer = await tryImport(admin, file);
    assertRefused(answer, 422, code);
    assert.match(answer.body.message, message);
  });
}

test('each bad row has its reason, under the number that a spreadsheet shows', async () => {
  await addEmployee({employeeCode: '004512'});
  const rows = {
    '@,other,2021-04-31': 'import_invalid_date',
    '@,other,2023-02-29': 'import_invalid_date',
    '@,other,1900-01-01': 'event_before_birth',
    '@,other,2091-01-01': 'import_after_service',
    '@,other,25-12-70': 'import_unclear_year',
    '@,other,12/25/2001': 'import_invalid_date',
    '@,other,35888': 'import_serial_date',
    '@,other,': 'import_missing_value',
    ',other,2010-01-01': 'import_missing_value',
    '@,holiday,2010-01-01': 'import_unknown_choice',
    'nobody,other,2010-01-01': 'import_unknown_employee',
    '4512,other,2010-01-01': 'import_lost_zeros',
    '4.51E+03,other,2010-01-01': 'import_damaged_number',
    '@,other,2010-01-01,,2009-12-31': 'end_before_start',
    '@,other,2010-01-01,35.400': 'import_unclear_number',
    '@,other,2010-01-01,"35,40"': 'import_invalid_number',
    '@,other,2010-01-01,1.23E+05': 'import_damaged_number',
    'Total,,,35400': 'import_totals_row',
    '@,other,2010-01-01,35400.50': 'import_paise',
    '@,other,2010-01-01,35,400,,': 'import_extra_cells',
    '@,other,2010-01-01,,,Dewas, Dhar': 'import_extra_cells',
    '@,other,2010-01-01,,,#REF!': 'import_spreadsheet_error',
    '@,other,2010-01-01,,,a\0b': 'invalid_text',
    [`${admin.employeeCode},other,2010-01-01`]: 'own_record',
  };
  const result = await importFor([
    'Title',
    '',
    COLUMNS,
    '@,other,2010-01-01,,,"two\nlines"',
    '',
    ...Object.keys(rows),
  ]);
  assert.deepEqual(summary(result), {
    saved: 1,
    duplicates: 0,
    errors: Object.values(rows).map((code, index) => `${index + 6} ${code}`),
  });
  assert.match(
    result.errors[11].message,
    /^employeeCode “4512”: .*leading zeros of 004512/,
  );
});

test('other columns are kept, but cannot set what the server does', async () => {
  const {events, keptColumns} = await importFor([
    `${HEADER},toDate,File No,postId,Leave Type,qualifying`,
    '@,leave,2010-01-01,Till-Date,007/B,17,Child care,no',
  ]);
  assert.deepEqual(keptColumns, ['File No', 'postId']);
  assert.deepEqual(events[0].details, {
    toDate: '2027-01-07',
    tillDate: true,
    'File No': '007/B',
    'postId (file)': '17',
    leaveCode: 'CCL',
    leaveName: 'Child care leave',
    qualifying: false,
  });
});

test('error rows are exported as text, and can be mended and sent back', async () => {
  const person = await addEmployee();
  const {id} = await importCsv(admin, [
    `${HEADER},remarks`,
    `${person.employeeCode},other,soon,=SUM(A1:A9)`,
  ]);
  const exported = await admin.get(`/admin/imports/${id}/errors.csv`);
  const [, [row, , ...cells]] = parse(exported, {bom: true});
  assert.deepEqual(
    [row, ...cells],
    ['2', person.employeeCode, 'other', 'soon', "'=SUM(A1:A9)"],
  );
  await importCsv(admin, exported.replace(',soon,', ',2010-01-01,'));
  assert.deepEqual((await eventsOf(admin, person))[0].details, {
    remarks: '=SUM(A1:A9)',
  });
});
