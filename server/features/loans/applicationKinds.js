import {loanForm} from '@sevabahi/rules/forms/loans.js';
import {assessLoan, planLoan, scheduleOf} from '@sevabahi/rules/loans.js';
import {sql} from '../../db/sql.js';
import {addLoans, readLoansOf, readLoanTypes} from '../../registers/loans.js';
import {addServiceEvent} from '../../registers/serviceBook.js';

async function requireOnOffer(context, request) {
  const {type, refusal} = assessLoan(request, await readLoanTypes(context));
  if (refusal) {
    throw refusal;
  }
  return type;
}

async function assess(context, _, input) {
  const {loanType, amount, instalments, purpose} = input;
  const type = await requireOnOffer(context, input);
  return {
    particulars: {loanType, loanName: type.name, amount, instalments, purpose},
  };
}

async function openLoan(context, applicant, {id, particulars}) {
  const {loanType, loanName, amount, instalments} = particulars;
  // The ceiling may have come down since it was asked for.
  await requireOnOffer(context, particulars);
  await addLoans(context, [
    {
      employeeId: applicant.id,
      applicationId: id,
      loanType,
      principal: amount,
      instalments,
      startMonth: planLoan(particulars, context.today).startMonth,
    },
  ]);
  await addServiceEvent(context, {
    employeeId: applicant.id,
    type: 'loan',
    effectiveDate: context.today,
    details: {loanType, loanName, amount, instalments},
    sourceRef: id,
  });
}

// Pay and other loans are shown only while there is a decision to make.
async function background(context, applicant, {id, state, particulars}) {
  const loans = await readLoansOf(context, [applicant.id]);
  if (state !== 'submitted') {
    const loan = loans.find(({applicationId}) => applicationId === id);
    return (
      loan && {
        loanId: loan.id,
        schedule: scheduleOf(
          loan.principal,
          loan.monthlyRecovery,
          loan.startMonth,
        ),
      }
    );
  }
  return {
    schedule: planLoan(particulars, context.today),
    retirementDate: applicant.retirementDate,
    loanHistory: loans.reverse(),
    latestSlip: await context.db.one(sql`
      select month, net from pay_slips where employee_id = ${applicant.id} order by month desc limit 1`),
  };
}

export default {
  loan: {
    form: loanForm,
    remarkField: 'remark',
    assess,
    listFollowUps: (_, {state}) => (state === 'sanctioned' ? [openLoan] : []),
    background,
    noticeValues: ({amount}) => ({amount}),
  },
};
