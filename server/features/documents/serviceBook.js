import {formatDate, formatMonth} from '@sevabahi/rules/dates.js';
import {formatRupees} from '@sevabahi/rules/money.js';
import {eventHeading, shownDetails} from '@sevabahi/rules/serviceBook.js';
import {sql} from '../../db/sql.js';
import {facts, heading, note, table} from '../../documents/blocks.js';
import {
  readLeaveBalances,
  readLeaveLedger,
} from '../../registers/leaveLedger.js';
import {readLoansOf} from '../../registers/loans.js';
import {SERVICE_EVENT} from '../../registers/serviceBook.js';
import {
  asLines,
  dateColumn,
  figureColumn,
  formatDays,
  identityOf,
  labelOf,
  serviceDatesOf,
} from './wording.js';

const DETAIL_LABELS = {
  leaveName: 'Leave type',
  loanName: 'Loan type',
  toDate: 'Until',
  qualifying: 'Counts for pension',
  medical: 'On medical grounds',
  days: 'Length',
};

const FORMATS = {
  text: String,
  rupees: formatRupees,
  days: formatDays,
  date: formatDate,
  flag: value => (value ? 'Yes' : 'No'),
};

const RECOVERY_KINDS = {
  opening: 'Brought forward',
  slip: 'Recovered from pay',
};

const detailsOf = event =>
  shownDetails(event).map(({name, value, format, known}) => {
    const label = known ? (DETAIL_LABELS[name] ?? labelOf(name)) : name;
    const isOpenEnd = name === 'toDate' && event.details.tillDate;
    return `${label}: ${isOpenEnd ? 'Till date' : FORMATS[format](value)}`;
  });

const entries = events => [
  heading('Entries'),
  table({
    columns: [
      figureColumn('No.', 42),
      dateColumn('Effective'),
      {title: 'Event', width: 96},
      {title: 'Details'},
      {title: 'Source', width: 52},
    ],
    rows: events.map((event, index) => [
      index + 1,
      formatDate(event.effectiveDate),
      asLines(
        labelOf(eventHeading(event)),
        event.struckOut ? 'STRUCK OUT' : event.corrected && '(corrected)',
      ),
      asLines(detailsOf(event)),
      labelOf(event.source),
    ]),
    empty: 'The Service Book has no entries yet.',
  }),
];

const leaveAccount = ({leaveCode, name, balance}, ledger) => [
  heading(`Leave Account: ${name}`),
  table({
    columns: [
      dateColumn('Date'),
      {title: 'Particulars'},
      ...['Credit', 'Debit', 'Balance'].map(title => figureColumn(title, 56)),
    ],
    rows: ledger
      .filter(line => line.leaveCode === leaveCode)
      .map(line => [
        formatDate(line.date),
        line.reason,
        ...(line.change < 0 ? ['', -line.change] : [line.change, '']),
        line.balance,
      ]),
    total: ['', 'Days in the account', '', '', balance],
    empty: 'This account has not been opened.',
  }),
];

const loanAccount = (loan, recoveries) => [
  heading(`Loan Account: ${loan.loanName}`),
  facts([
    ['Principal', formatRupees(loan.principal)],
    [
      'Monthly recovery',
      `${formatRupees(loan.monthlyRecovery)} from ${formatMonth(loan.startMonth)}`,
    ],
    ['Recovered', formatRupees(loan.recovered)],
    ['Outstanding', formatRupees(loan.outstanding)],
  ]),
  table({
    columns: [
      dateColumn('Month'),
      {title: 'Particulars'},
      figureColumn('Recovered'),
      figureColumn('Outstanding'),
    ],
    rows: recoveries
      .filter(({loanId}) => loanId === loan.id)
      .map(({month, kind, reason, amount, recovered}) => [
        formatMonth(month),
        asLines(RECOVERY_KINDS[kind] ?? labelOf(kind), reason),
        formatRupees(amount),
        formatRupees(loan.principal - recovered),
      ]),
    empty: 'Nothing has been recovered yet.',
  }),
];

export async function serviceBookPaper(context, employee) {
  const {db} = context;
  const {id} = employee;
  const [events, accounts, ledger, loans, recoveries] = await Promise.all([
    db.all(
      sql`select ${SERVICE_EVENT} from service_events s where employee_id = ${id} order by effective_date, seq`,
    ),
    readLeaveBalances(context, id),
    readLeaveLedger(context, id),
    readLoansOf(context, [id]),
    db.all(sql`
      select r.loan_id, r.month, r.kind, r.reason, r.amount,
        sum(r.amount) over (partition by r.loan_id order by r.seq) as recovered
      from loans l join loan_recoveries r on r.loan_id = l.id
      where l.employee_id = ${id} order by r.seq`),
  ]);
  return {
    title: 'Service Book',
    employee,
    blocks: [
      facts([
        ...identityOf(employee),
        ...serviceDatesOf(employee),
        ['Status', labelOf(employee.status)],
      ]),
      entries(events),
      accounts.map(account => leaveAccount(account, ledger)),
      loans.map(loan => loanAccount(loan, recoveries)),
      loans.length === 0 && [
        heading('Loan Account'),
        note('No loan is on record.'),
      ],
    ],
  };
}
