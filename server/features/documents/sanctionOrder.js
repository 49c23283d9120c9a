import {formatDate, formatMonth} from '@sevabahi/rules/dates.js';
import {planLoan} from '@sevabahi/rules/loans.js';
import {formatRupees} from '@sevabahi/rules/money.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from '../../db/sql.js';
import {facts, note, paragraph, signatures} from '../../documents/blocks.js';
import {rupeesInWords} from '../../documents/rupeesInWords.js';
import {findApplicationInReach} from '../applications/queries.js';
import {formatDays, formatSpan} from './wording.js';

const inFull = ({fullName, employeeCode, designation, officeName}) =>
  `${fullName} (employee code ${employeeCode}), ${designation}, ${officeName}`;

async function leaveTerms({db}, {id, employeeId, particulars, sanctionOrder}) {
  const {leaveName, days, reason} = particulars;
  const givenBack = await db.all(sql`
    select particulars from applications
    where employee_id = ${employeeId} and state = 'sanctioned' and particulars ->> 'leaveApplicationId' = ${id}
    order by seq`);
  return {
    grant: `${leaveName} for ${formatDays(days)}, ${formatSpan(particulars)}, is sanctioned to ${inFull(sanctionOrder.applicant)}.`,
    terms: [['Reason for the leave', reason]],
    afterwards: givenBack.map(
      back =>
        `Since this order, the leave ${formatSpan(back.particulars)} has been given back.`,
    ),
  };
}

function loanTerms(_, {particulars, sanctionOrder}) {
  const {loanName, amount, purpose} = particulars;
  const plan = planLoan(particulars, sanctionOrder.date);
  return {
    grant: `${loanName} of ${formatRupees(amount)} (${rupeesInWords(amount)}) is sanctioned to ${inFull(sanctionOrder.applicant)}. It carries no interest, and is to be recovered from pay as follows.`,
    terms: [
      ['Purpose', purpose],
      ['Monthly instalments', plan.months],
      ['Monthly recovery', formatRupees(plan.monthlyRecovery)],
      ['First recovery', formatMonth(plan.startMonth)],
      [
        'Last recovery',
        `${formatRupees(plan.lastInstalment)} in ${formatMonth(plan.finalMonth)}`,
      ],
    ],
    afterwards: [],
  };
}

const TERMS = {leave: leaveTerms, loan: loanTerms};

export async function sanctionOrderPaper(context, id) {
  const {application} = await findApplicationInReach(context, id);
  const order = application.sanctionOrder;
  if (!order) {
    throw new Refusal('no_sanction_order');
  }
  const {officer} = order;
  const {grant, terms, afterwards} = await TERMS[application.kind](
    context,
    application,
  );
  return {
    title: 'Sanction Order',
    employee: order.applicant,
    officeName: order.officeName,
    blocks: [
      paragraph(
        `No. ${order.number}, dated ${formatDate(order.date)}`,
        'strong',
      ),
      paragraph(grant),
      facts([...terms, ['Officer’s remark', application.remark]]),
      paragraph('This sanction has been entered in the Service Book.'),
      signatures({
        right: [
          officer.fullName,
          officer.designation,
          order.inAdditionalCharge
            ? 'Sanctioning officer, in additional charge'
            : 'Sanctioning officer',
        ],
      }),
      note('The officer named above gave this sanction online.'),
      afterwards.map(text => paragraph(text, 'strong')),
    ],
  };
}
