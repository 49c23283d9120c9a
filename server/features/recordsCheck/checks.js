import {sql} from '../../db/sql.js';

/**
 * The invariants between the registers. Each `query` selects one (employee_id,
 * description) row per violation, and reads its tables once for all employees.
 */
export const CHECKS = {
  leaveDebits: {
    title: 'Leave ledgers match the leave sanctioned and given back',
    query: sql`
      with expected as (
        select id as application_id, employee_id, account_code as leave_code, -account_days as days
        from applications where kind = 'leave' and state = 'sanctioned' and account_code is not null
        union all
        select a.id, a.employee_id, leave.account_code,
          (a.particulars ->> 'days')::int * leave.account_days / (leave.particulars ->> 'days')::int
        from applications a join applications leave on leave.id = (a.particulars ->> 'leaveApplicationId')::uuid
        where a.kind in ('joiningReport', 'leaveWithdrawal') and a.state = 'sanctioned'
          and leave.account_code is not null),
      actual as (
        select application_id, employee_id, leave_code, sum(change) as days
        from leave_ledger where kind in ('leave', 'givenBack') group by 1, 2, 3)
      select employee_id, format('application %s: expected %s days in the %s ledger, found %s',
        application_id, coalesce(expected.days, 0), leave_code, coalesce(actual.days, 0)::float)
      from expected full join actual using (application_id, employee_id, leave_code)
      where expected.days is distinct from actual.days`,
  },
  leaveBalances: {
    title: 'No leave account is overdrawn',
    query: sql`
      select employee_id, format('the %s balance is %s days', leave_code, sum(change)::float)
      from leave_ledger group by employee_id, leave_code
      -- The rules allow a negative balance only as far as corrections withdrew credits already spent.
      -- A line without an explanation is an administrator's entry, not such a correction.
      having sum(change) < coalesce(sum(change) filter (
        where kind in ('creditCorrection', 'adjustment') and explanation is not null and change < 0), 0)`,
  },
  leaveOverlaps: {
    title: 'No submitted or sanctioned leave overlaps',
    query: sql`
      select employee_id, format('application %s overlaps other leave on %s', id, from_date)
      from (
        select id, employee_id, lower(held_dates) as from_date,
          max(upper(held_dates)) over earlier_leave as first_free_date
        from applications where state in ('submitted', 'sanctioned') and not isempty(held_dates)
        window earlier_leave as (partition by employee_id order by lower(held_dates), seq
          rows between unbounded preceding and 1 preceding)) leave
      where from_date < first_free_date`,
  },
  sanctionedLoans: {
    title: 'Loans match the loan applications sanctioned',
    query: sql`
      with expected as (
        select id as application_id, employee_id, (particulars ->> 'amount')::int as principal
        from applications where kind = 'loan' and state = 'sanctioned'),
      actual as (
        select application_id, employee_id, principal from loans where application_id is not null)
      select employee_id, format('application %s: expected a principal of Rs %s, found Rs %s',
        application_id, coalesce(expected.principal, 0), coalesce(actual.principal, 0))
      from expected full join actual using (application_id, employee_id)
      where expected.principal is distinct from actual.principal`,
  },
  sanctionEvents: {
    title: 'Each sanction and pension approval has one Service Book event',
    query: sql`
      with expected as (
        select id as source_ref, employee_id, 1 as event_count
        from applications where state = 'sanctioned'
        union all
        select c.id, c.employee_id, count(*)
        from pension_cases c join pension_approvals a on a.case_id = c.id group by c.id),
      actual as (
        select source_ref, employee_id, count(*) as event_count
        from service_events where source = 'live' and source_ref is not null and not struck_out
        group by 1, 2)
      select employee_id, format('application or pension case %s: expected %s event(s), found %s',
        source_ref, coalesce(expected.event_count, 0), coalesce(actual.event_count, 0))
      from expected full join actual using (source_ref, employee_id)
      where expected.event_count is distinct from actual.event_count`,
  },
  applicationHistories: {
    title: 'Each application is in the last state of its history',
    query: sql`
      select a.employee_id, format('application %s is %s, but its history ends with %s',
        a.id, a.state, coalesce(last_change.state, 'nothing'))
      from applications a left join (
        select distinct on (record_id) record_id, state from state_changes
        order by record_id desc, seq desc) last_change on last_change.record_id = a.id
      where a.state is distinct from last_change.state`,
  },
  slipTotals: {
    title: 'Each pay slip adds up',
    query: sql`
      select employee_id, format('slip for %s: expected gross Rs %s and net Rs %s, found Rs %s and Rs %s',
        month, earned, earned - deducted, gross, net)
      from pay_slips,
        lateral (
          select coalesce(sum((line -> 'amount')::bigint), 0) as earned
          from jsonb_array_elements(earnings) line) earning_total,
        lateral (
          select coalesce(sum((line -> 'amount')::bigint), 0) as deducted
          from jsonb_array_elements(deductions) line) deduction_total
      where gross <> earned or net <> earned - deducted`,
  },
  slipRecoveries: {
    title: 'Loan recoveries match the deductions on pay slips',
    query: sql`
      with expected as (
        select p.id as slip_id, p.employee_id, p.month, (line ->> 'loanId')::uuid as loan_id,
          sum((line -> 'amount')::bigint) as amount
        from pay_slips p
          cross join jsonb_array_elements(p.deductions) line
          left join loans l on l.id = (line ->> 'loanId')::uuid
        -- An imported loan's opening figure already includes the slips up to recovered_as_of.
        where line ->> 'loanId' is not null and (l.recovered_as_of is null or p.month > l.recovered_as_of)
        group by 1, 2, 3, 4),
      actual as (
        select r.slip_id, l.employee_id, r.month, r.loan_id, sum(r.amount) as amount
        from loan_recoveries r join loans l on l.id = r.loan_id
        where r.kind in ('slip', 'correction') group by 1, 2, 3, 4)
      select employee_id, format('loan %s: the slip for %s deducts Rs %s, but the ledger recovers Rs %s',
        loan_id, month, coalesce(expected.amount, 0), coalesce(actual.amount, 0))
      from expected full join actual using (slip_id, employee_id, month, loan_id)
      where coalesce(expected.amount, 0) <> coalesce(actual.amount, 0)`,
  },
  loanBalances: {
    title: 'Each loan has recovered between zero and its principal',
    query: sql`
      select l.employee_id, format('loan %s: recovered Rs %s of Rs %s', l.id, sum(r.amount), l.principal)
      from loans l join loan_recoveries r on r.loan_id = l.id
      group by l.id having sum(r.amount) not between 0 and l.principal`,
  },
  postHolders: {
    title: 'No post has two holders at a time',
    query: sql`
      select employee_id, format('post %s already has a holder on %s', post_id, from_date)
      from (
        select employee_id, post_id, from_date,
          max(coalesce(to_date, 'infinity')) over earlier_holders as held_until
        from incumbencies
        window earlier_holders as (partition by post_id order by from_date, id
          rows between unbounded preceding and 1 preceding)) holders
      where from_date <= held_until`,
  },
  postReferences: {
    title: 'Each posting names a post that exists',
    query: sql`
      select employee_id, format('event %s names the missing post %s', id, post_id)
      from post_events s where not exists (select from posts where id = s.post_id)`,
  },
  pendingOffices: {
    title: "Each pending item is in its employee's office",
    query: sql`
      select e.id, format('%s %s: expected office %s, found %s', i.kind, i.id, e.office_id, i.office_id)
      from pending_items i join employees e on e.id = i.employee_id
      where i.office_id <> e.office_id`,
  },
  inboxEntries: {
    title: "Each pending item's Inbox entry names its sender",
    query: sql`
      select e.id, format('%s %s has a missing or outdated Inbox entry', i.kind, i.id)
      from pending_items i join employees e on e.id = i.employee_id
      where i.inbox_json::jsonb @> jsonb_build_object('id', i.id, 'fullName', e.full_name,
        'employeeCode', e.employee_code, 'designation', e.designation) is not true`,
  },
  attachments: {
    title: 'Each attachment of an application or submission is stored',
    query: sql`
      with expected as (
        select id as carrier_id, employee_id,
          jsonb_array_elements_text(particulars -> 'attachmentIds')::uuid as attachment_id
        from applications where jsonb_typeof(particulars -> 'attachmentIds') = 'array'
        union all
        select id, employee_id, unnest(attachment_ids) from submissions)
      select employee_id, format('record %s lacks attachment %s', carrier_id, attachment_id)
      from expected left join attachment_carriers actual using (attachment_id, carrier_id)
      where actual.carrier_type is null`,
  },
};
