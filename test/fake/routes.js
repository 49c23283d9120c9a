import {hash, randomUUID} from 'node:crypto';
import {nextState} from '@sevabahi/rules/applications.js';
import {judgeFile, SIGNATURE_BYTES} from '@sevabahi/rules/attachments.js';
import {isDate} from '@sevabahi/rules/dates.js';
import {isPensionEligible} from '@sevabahi/rules/employees.js';
import {decisionForm} from '@sevabahi/rules/forms/applications.js';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {withSenderId} from '@sevabahi/rules/forms/fields.js';
import {leaveForm} from '@sevabahi/rules/forms/leave.js';
import {loanForm} from '@sevabahi/rules/forms/loans.js';
import {pensionPapersForm} from '@sevabahi/rules/forms/pension.js';
import {submissionForm} from '@sevabahi/rules/forms/submissions.js';
import {assessLeave} from '@sevabahi/rules/leave.js';
import {requireEligible} from '@sevabahi/rules/pension/cases.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {EVENT_TYPES} from '@sevabahi/rules/serviceBook.js';
import {parse} from 'csv-parse/sync';

const EARNED_LEAVE = {
  code: 'EL',
  accountCode: 'EL',
  debitFactor: 1,
  maxDaysAtATime: null,
  maxDaysInCareer: null,
};

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
const own = (rows, {id}) => rows.filter(row => row.employeeId === id);

function found(record) {
  if (!record) {
    throw new Refusal('not_found');
  }
  return record;
}

function page(rows, {limit = 50, after = 0, order}) {
  const end = Number(after) + Number(limit);
  return {
    items: (order === 'newest' ? rows.toReversed() : rows).slice(after, end),
    next: end < rows.length ? String(end) : null,
  };
}

function standingOf({ledger, applications}, actor) {
  const heldSpans = own(applications, actor).filter(
    ({kind, state}) =>
      kind === 'leave' && ['submitted', 'sanctioned'].includes(state),
  );
  const balance = sum(own(ledger, actor), 'change');
  const reserved = sum(
    heldSpans.filter(({state}) => state === 'submitted'),
    'days',
  );
  const balances = [
    {leaveCode: 'EL', balance, reserved, available: balance - reserved},
  ];
  return {
    ...actor,
    types: [EARNED_LEAVE],
    balances,
    heldSpans,
    careerDays: {},
    periods: {},
  };
}

/** Adds the record that `make` gives, unless the sender's id has been seen. */
function addOnce(rows, actor, input, make) {
  const receipt = JSON.stringify([actor.id, input]);
  const earlier = rows.find(({id}) => id === input.id);
  if (earlier && earlier.receipt !== receipt) {
    throw new Refusal('id_reused');
  }
  if (!earlier) {
    rows.push({
      ...input,
      id: input.id ?? randomUUID(),
      employeeId: actor.id,
      receipt,
      ...make(),
    });
  }
  return earlier ?? rows.at(-1);
}

const creating = (table, formOf, make) => call => {
  const {tables, actor} = call;
  const input = readForm(withSenderId(formOf(call)), call.body);
  const uploaded = own(tables.attachments, actor).map(({id}) => id);
  if (input.attachmentIds?.some(id => !uploaded.includes(id))) {
    throw new Refusal('attachment_missing', {field: 'attachmentIds'});
  }
  return addOnce(tables[table], actor, input, () => make(call, input));
};

function applyForLeave({tables, actor}, input) {
  const {refusal, days} = assessLeave(input, standingOf(tables, actor));
  if (refusal) {
    throw refusal;
  }
  return {kind: 'leave', state: 'submitted', days};
}

function decide({tables, actor, id, body, today}) {
  if (actor.role !== 'officer') {
    throw new Refusal('forbidden');
  }
  const {decision, remark} = readForm(decisionForm, body);
  const application = found(tables.applications.find(row => row.id === id));
  const {employeeId, kind, fromDate: effectiveDate = today, days} = application;
  const applicant = found(
    tables.employees.find(
      e => e.id === employeeId && e.officeId === actor.officeId,
    ),
  );
  if (applicant === actor) {
    throw new Refusal('own_record');
  }
  application.state = nextState(application.state, decision, {
    applicant,
    remark,
  });
  if (decision === 'sanction') {
    tables.events.push({employeeId, type: kind, effectiveDate, source: 'live'});
    if (kind === 'leave') {
      tables.ledger.push({employeeId, leaveCode: 'EL', change: -days});
    }
  }
  return application;
}

async function upload({tables, actor, body: {id, name, file}}) {
  const content = Buffer.from(await file.arrayBuffer());
  const input = {
    id,
    fileKey: hash('sha256', content),
    ...judgeFile({
      name: name ?? file.name,
      sizeBytes: content.length,
      start: content.toString('latin1', 0, SIGNATURE_BYTES),
    }),
  };
  tables.contents.set(input.fileKey, content);
  return addOnce(tables.attachments, actor, input, () => ({ownerId: actor.id}));
}

function importEvents({tables, actor, body}) {
  if (actor.role !== 'admin') {
    throw new Refusal('forbidden');
  }
  const rows = parse(body, {columns: true});
  const errors = [];
  rows.forEach(({employeeCode, type, effectiveDate}, index) => {
    const employee = tables.employees.find(
      e => e.employeeCode === employeeCode,
    );
    if (employee && EVENT_TYPES.includes(type) && isDate(effectiveDate)) {
      tables.events.push({
        employeeId: employee.id,
        type,
        effectiveDate,
        source: 'legacy',
      });
    } else {
      errors.push({row: index + 2, ...new Refusal('invalid_value').toJSON()});
    }
  });
  return {saved: rows.length - errors.length, duplicates: 0, errors};
}

const findOwnFile = ({tables, actor, id}) =>
  found(own(tables.attachments, actor).find(file => file.id === id));

/** The main calls behind sign-in. Each takes {tables, actor, today, id, query, body}. */
export const ROUTES = {
  'GET /me': ({tables, actor: {password, ...actor}, today}) => ({
    ...actor,
    pensionEligible: isPensionEligible(actor, today),
    leaveBalances: standingOf(tables, actor).balances,
    openApplications: own(tables.applications, actor).filter(({state}) =>
      ['submitted', 'returned'].includes(state),
    ),
    // The fake has no reply route.
    unreadReplies: [],
  }),
  'GET /service-events': ({tables, actor, query}) =>
    page(
      own(tables.events, actor).filter(
        ({type}) => !query.type || type === query.type,
      ),
      query,
    ),
  'GET /leave/ledger': ({tables, actor, query}) =>
    page(
      own(tables.ledger, actor).map((line, index, lines) => ({
        ...line,
        balance: sum(lines.slice(0, index + 1), 'change'),
      })),
      query,
    ),
  'GET /payslips': ({tables, actor, query}) =>
    page(own(tables.paySlips, actor), query),
  'POST /leave-applications': creating(
    'applications',
    () => leaveForm,
    applyForLeave,
  ),
  'POST /loan-applications': creating(
    'applications',
    () => loanForm,
    () => ({kind: 'loan', state: 'submitted'}),
  ),
  'POST /submissions': creating(
    'submissions',
    () => submissionForm,
    () => ({state: 'open'}),
  ),
  'POST /pension-cases': creating(
    'pensionCases',
    pensionPapersForm,
    ({actor, today}) => {
      requireEligible(actor, today);
      return {state: 'submitted'};
    },
  ),
  'POST /applications/:id/decision': decide,
  'POST /attachments': upload,
  'GET /attachments/:id/details': findOwnFile,
  'GET /attachments/:id'(call) {
    const {fileKey, mime} = findOwnFile(call);
    return new Blob([call.tables.contents.get(fileKey)], {type: mime});
  },
  'POST /admin/legacy-import': importEvents,
};
