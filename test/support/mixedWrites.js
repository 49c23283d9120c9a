import {randomUUID} from 'node:crypto';
import {addDays, monthOf, shiftMonth} from '@sevabahi/rules/dates.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {pdfBytes, uploadRequest} from './attachments.js';
import {giveBackRequest, leaveFields} from './leave.js';
import {addPost, into, orderFields} from './orders.js';
import {loanFields} from './pay.js';
import {submissionFields} from './submissions.js';
import {employeeFields} from './world.js';

const STATE_AFTER_DECISION = {
  sanction: 'sanctioned',
  reject: 'rejected',
  return: 'returned',
};

/** Each workflow is a few dependent writes for one employee, made through a `createWriter` object. */
export const WORKFLOWS = {
  async sanctionLeave(writer, employee) {
    await writer.decide(await writer.applyForLeave(employee), 'sanction');
  },
  async rejectLeave(writer, employee) {
    await writer.decide(await writer.applyForLeave(employee), 'reject');
  },
  async withdrawLeave(writer, employee) {
    const leave = await writer.applyForLeave(employee);
    await writer.decide(leave, 'sanction');
    const withdrawal = await writer.apply(employee, ...giveBackRequest(leave));
    await writer.decide(withdrawal, 'sanction');
  },
  async resubmitLoan(writer, employee) {
    const application = await writer.apply(
      employee,
      '/loan-applications',
      loanFields(9000, 10),
    );
    await writer.decide(application, 'return');
    await writer.resubmit(employee, application, loanFields(6000, 10));
    await writer.decide(application, 'sanction');
  },
  async answerGrievance(writer, employee) {
    const attachment = await writer.upload(employee);
    const {id} = await writer.create(
      'submissions',
      employee,
      '/submissions',
      submissionFields({attachmentIds: [attachment.id]}),
    );
    for (const author of [writer.officer, employee]) {
      await writer.create('replies', author, `/submissions/${id}/replies`, {
        body: 'Noted',
      });
    }
  },
  promoteEmployee: (writer, employee) =>
    writer.recordOrder(employee, 'promotion', {
      designation: 'Head Clerk',
      ...into(writer.post),
    }),
};

/**
 * Writes to a new office through `send(path, request)`, and calls
 * `onAcknowledged(recordKind, key)` for each record that a server confirmed.
 */
export async function createWriter(world, send, onAcknowledged) {
  const signIn = async ({id}) => ({
    id,
    token: await startSession(world.context(), id),
  });
  const {today} = world.context();
  const {id: officeId} = await world.addOffice();
  const post = await addPost(world.admin, officeId);
  const admin = await signIn(world.admin);
  const officer = await signIn(
    await world.addEmployee({officeId, role: 'officer'}),
  );
  let nextLeaveDate = today;

  const sendForm = ({token}, path, fields) =>
    send(path, {token, body: {id: randomUUID(), ...fields}});

  async function create(recordKind, author, path, fields) {
    const record = await sendForm(author, path, fields);
    onAcknowledged(recordKind, record.id);
    return record;
  }

  async function apply(employee, path, fields) {
    const application = await create('applications', employee, path, fields);
    onAcknowledged('stateChanges', `${application.id} submitted`);
    return application;
  }

  const recordOrder = ({id}, type, details) =>
    create(
      'orders',
      officer,
      `/employees/${id}/service-events`,
      orderFields(type, today, details, {relievesHolder: true}),
    );

  return {
    officer,
    post,
    create,
    apply,
    recordOrder,
    async addEmployee() {
      const employee = await create(
        'employees',
        admin,
        '/admin/employees',
        employeeFields({officeId}),
      );
      await create(
        'openingBalances',
        admin,
        `/admin/employees/${employee.id}/leave-entries`,
        {leaveCode: 'EL', change: 100, date: today, reason: 'Opening'},
      );
      await recordOrder(employee, 'payRevision', {basicPay: 50_000});
      return signIn(employee);
    },
    applyForLeave(employee) {
      nextLeaveDate = addDays(nextLeaveDate, 1);
      return apply(employee, '/leave-applications', leaveFields(nextLeaveDate));
    },
    async decide({id}, decision) {
      await sendForm(officer, `/applications/${id}/decision`, {
        decision,
        remark: 'Seen',
      });
      onAcknowledged('stateChanges', `${id} ${STATE_AFTER_DECISION[decision]}`);
      onAcknowledged('decisionNotifications', id);
    },
    async resubmit(employee, {id}, fields) {
      await sendForm(employee, `/applications/${id}/resubmit`, fields);
      onAcknowledged('stateChanges', `${id} submitted`);
    },
    async upload({token}) {
      const request = await uploadRequest(pdfBytes(50_000), {id: randomUUID()});
      const attachment = await send('/attachments', {token, ...request});
      onAcknowledged('attachments', attachment.id);
      return attachment;
    },
    async runPay(employee) {
      // Next month's slip carries the first instalment of a loan sanctioned today.
      const month = shiftMonth(monthOf(today), 1);
      await send('/admin/pay-runs', {
        token: admin.token,
        body: {month, officeId},
      });
      onAcknowledged('paySlips', employee.id);
    },
  };
}
