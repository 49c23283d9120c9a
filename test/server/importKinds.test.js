import assert from 'node:assert/strict';
import {test} from 'node:test';
import {IMPORT_KINDS} from '@sevabahi/rules/imports.js';
import {sql} from '../../server/db/sql.js';
import {
  eventsOf,
  importCsv,
  sampleFile,
  summary,
  tryImport,
} from '../support/imports.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin} = world;
const outcomeOf = async (kind, lines) =>
  summary(await importCsv(admin, lines, {kind}));
const asCode = async code => world.as(await world.findByCode(code));

const SAMPLE_ROWS = [4, 6, 5, 5, 9, 2, 3, 3];

for (const [index, kind] of IMPORT_KINDS.entries()) {
  test(`${kind}: the preview foretells the import, and a second import adds nothing`, async () => {
    const file = sampleFile(kind);
    const errors = kind === 'events' ? ['9 import_missing_value'] : [];
    const expected = {saved: SAMPLE_ROWS[index], duplicates: 0, errors};
    assert.deepEqual(
      summary(await importCsv(admin, file, {kind, preview: true})),
      expected,
    );
    assert.deepEqual(await outcomeOf(kind, file), expected);
    assert.deepEqual(await outcomeOf(kind, file), {
      saved: 0,
      duplicates: expected.saved,
      errors,
    });
    const template = await admin.get(
      `/admin/import-kinds/${kind}/template.csv`,
    );
    assertRefused(
      await tryImport(admin, template, {kind}),
      422,
      'import_no_rows',
    );
  });
}

test('the sample files reach the employee’s registers and the audit log', async () => {
  const hemlata = await asCode('E511');
  const me = await hemlata.get('/me');
  assert.deepEqual(
    [
      me.officeName,
      me.retirementDate,
      me.pensionScheme,
      me.leaveBalances.map(({balance}) => balance),
    ],
    ['District Office, Ratlam', '2045-11-30', 'nps', [142, 96, 5.5]],
  );
  // March is already in the loan's opening figure, so only April adds to it.
  const [loan] = (await hemlata.get('/loans')).items;
  assert.deepEqual([loan.recovered, loan.outstanding], [14000, 34000]);
  const slips = (await hemlata.get('/payslips')).items;
  assert.deepEqual(slips.map(({net}) => net).sort(), [65125, 66925]);
  assert.deepEqual(
    await world.db.all(
      sql`select from_date, to_date from incumbencies where employee_id = ${me.id} order by 1`,
    ),
    [
      {fromDate: '2010-04-03', toDate: '2018-01-14'},
      {fromDate: '2018-01-15', toDate: null},
    ],
  );
  const [entry] = (await admin.get(`/admin/audit?entityId=${me.id}`)).items;
  assert.deepEqual(
    [entry.actorId, entry.after.fullName],
    [admin.id, 'Hemlata Joshi'],
  );
});

test('offices come in any order, and namesakes are told apart by their parents', async () => {
  assert.deepEqual(
    await outcomeOf('offices', [
      'Office Name,Parent',
      'Store,Sagar > Block',
      'Block,Sagar',
      'Block,Rewa',
      'Depot,Block',
      'Sagar,',
      'Rewa,',
      'SAGAR,',
      'Hen,Egg',
      'Egg,Hen',
      'Orphan,Nowhere',
    ]),
    {
      saved: 5,
      duplicates: 1,
      errors: [
        '5 import_unclear_office',
        '9 import_office_circle',
        '10 import_office_circle',
        '11 import_unknown_office',
      ],
    },
  );
});

test('an employee’s row is held to the form’s rules, and never overwrites', async () => {
  assert.deepEqual(
    await outcomeOf('employees', [
      'Code,Name,Designation,Office,DOB,DOJ,Mobile',
      'N1,Asha Rao,Clerk,head office,15-06-68,1/7/02,+91 98765 43210',
      'n1,Asha Rao,Clerk,Head Office,15/06/1968,01/07/2002,9876543210',
      'N1,Asha Rao,Clerk,Head Office,15/06/1968,01/07/2002,9876500000',
      'N2,Ravi,Clerk,Head Office,15/06/1968,01/07/2002,9.88E+09',
      'N3,Ravi,Clerk,Head Office,15/06/1968,01/07/1960,9876543210',
      'N4,Ravi,Clerk,Head Office,15/06/1968,01/07/2002,12345',
      '4512,Kamla Bai Damor,Clerk,Head Office,30/05/1981,17/07/2006,9000000513',
    ]),
    {
      saved: 1,
      duplicates: 1,
      errors: [
        '4 import_conflict',
        '5 import_damaged_number',
        '6 joining_before_birth',
        '7 invalid_mobile',
        '8 import_lost_zeros',
      ],
    },
  );
});

test('a retired employee’s row needs a retirement date before today', async () => {
  const fields = 'Ravi,Clerk,Head Office,15/06/1975,01/07/2002,9876543210';
  assert.deepEqual(
    await outcomeOf('employees', [
      'Code,Name,Designation,Office,DOB,DOJ,Mobile,Status,DOR',
      `R1,${fields},retired,`,
      `R2,${fields},retired,07/01/2027`,
      `R3,${fields},retired,06/01/2027`,
    ]),
    {
      saved: 1,
      duplicates: 0,
      errors: ['2 not_yet_retired', '3 not_yet_retired'],
    },
  );
});

test('an opening balance is entered once, and the credits since its date follow', async () => {
  assert.deepEqual(
    await outcomeOf('leaveBalances', [
      'Employee Code,Leave Type,Balance (days),As on',
      'N1,Earned leave,10,15/12/2026',
      'N1,EL,11,15/12/2026',
      'N1,ML,10,',
      'N1,CL,2.3,',
      'N1,HPL,2,08/01/2027',
      'N1,HPL,Nil,',
    ]),
    {
      saved: 2,
      duplicates: 0,
      errors: [
        '3 import_conflict',
        '4 no_leave_account',
        '5 not_half_days',
        '6 entry_in_future',
      ],
    },
  );
  await world.runQueuedJobs();
  assert.equal(
    (await (await asCode('N1')).get('/me')).leaveBalances[0].balance,
    25,
  );
});

test('a slip’s net must be its earnings less its deductions', async () => {
  const header = 'employeeCode,month,earnings,deductions,net';
  const {saved, errors} = await importCsv(
    admin,
    [
      header,
      'N1,Mar-26,"50,000","5,500","45,000"',
      'N1,04/2026,50000,5500,44500',
      'N1,01/04/2026,50000,5000,45000',
    ],
    {kind: 'paySlips'},
  );
  assert.equal(saved, 1);
  assert.match(errors[0].message, /should be ₹44,500/);
  assert.equal(errors[1].code, 'import_conflict');
});

test('imported slips recover a loan up to its principal and no further', async () => {
  assert.deepEqual(
    await outcomeOf('loans', [
      'employeeCode,loanType,principal,instalments,startMonth,recovered,recoveredAsOf',
      'N1,general,1500,5,2026-03,900,2026-05',
      'N1,general,1500,5,2026-03,600,2026-05',
      'N1,computer,1500,5,2026-03,1600,2026-05',
    ]),
    {
      saved: 1,
      duplicates: 0,
      errors: ['3 import_conflict', '4 import_over_principal'],
    },
  );
  assert.deepEqual(
    await outcomeOf('paySlips', [
      'employeeCode,month,Basic,General advance,Loan: Computer,Gross,Net Pay',
      'N1,2026-06,1000,300,,,700',
      'N1,2026-07,1000,300,50,,650',
      'N1,2026-08,1000,300,,1000,700',
      'N1,2026-09,1000,300,,,700',
      'N1,2026-10,1000,,,1200,1200',
      'N1,2027-03,1000,,,,1000',
    ]),
    {
      saved: 2,
      duplicates: 0,
      errors: [
        '3 import_unknown_loan',
        '5 over_outstanding',
        '6 import_wrong_total',
        '7 import_future_month',
      ],
    },
  );
  assert.equal(
    (await (await asCode('N1')).get('/loans')).items[0].outstanding,
    0,
  );
});

const INVALID_ROWS = {
  posts: {
    'Nowhere,Clerk': 'import_unknown_office',
    'Ujjain Divisional Office,': 'import_missing_value',
  },
  loans: {
    'E511,Computer advance,50000,24,2025-10,12000,2026-03': 'import_conflict',
    'O501,General,1000,10,2025-10,1001,2026-03': 'import_over_principal',
    'O501,General,1000,10,2025-10,100,2025-09': 'end_month_before_start',
    'O501,General,1000,10,2025-10,100,2027-02': 'import_future_month',
    'O501,Scooter,1000,10,2025-10,100,2026-03': 'import_unknown_choice',
  },
  standingItems: {
    'O501,deduction,gpf,16000,Apr-26,': 'import_conflict',
    'O502,deduction,GPF,15000,2026-04,2026-03': 'end_month_before_start',
    'O502,deduction,GPF,15000,4/1/2026,': 'import_invalid_month',
    'O502,deduction,GPF,-15000,2026-04,': 'too_small',
  },
};

for (const [kind, codesByRow] of Object.entries(INVALID_ROWS)) {
  test(`${kind}: each invalid row is reported with its reason`, async () => {
    const [header] = sampleFile(kind).split('\n');
    assert.deepEqual(
      await outcomeOf(kind, [header, ...Object.keys(codesByRow)]),
      {
        saved: 0,
        duplicates: 0,
        errors: Object.values(codesByRow).map(
          (code, index) => `${index + 2} ${code}`,
        ),
      },
    );
  });
}

test('a posting finds a post whose title was typed with other case and spacing', async () => {
  const post = await admin.post('/admin/posts', {
    officeId: world.office.id,
    title: 'Seed\u00a0 Inspector',
  });
  const person = await world.addEmployee();
  await importCsv(admin, [
    'employeeCode,type,effectiveDate,office,post',
    `${person.employeeCode},transfer,2010-01-01,${world.office.name},SEED INSPECTOR`,
  ]);
  const [event] = await eventsOf(admin, person);
  assert.equal(event.details.postId, post.id);
});
