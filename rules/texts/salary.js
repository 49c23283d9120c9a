export const refusals = {
  net_mismatch: [
    422,
    'Net pay should be {{net, rupees}}: earnings less deductions.',
  ],
  net_below_zero: [
    422,
    'Deductions are more than earnings: net pay would be {{net, rupees}}.',
  ],
  no_basic_pay: [422, 'The Service Book has no basic pay for {{date, date}}.'],
  no_dearness_rate: [
    422,
    'No dearness allowance rate is in force on {{date, date}}. Add one under Rates.',
  ],
  pay_suspended: [422, 'The employee is suspended, now or during this month.'],
  pay_retired_early: [
    422,
    'The employee is marked retired, but the retirement date is {{date, date}}.',
  ],
  month_out_of_range: [
    422,
    'Pay can be run from {{fromMonth, month}} to {{toMonth, month}}.',
  ],
  standing_item_exists: [
    409,
    'An item of this name already starts in this month.',
  ],
  end_month_before_start: [400, 'The last month cannot be before the first.'],
  too_many_decimals: [400, 'This has too many decimal places.'],
  first_rate_needed: [
    409,
    'The first value of this rate cannot be removed. Change it instead.',
  ],
};

export const notices = {
  slip_posted: 'Your pay slip for {{month, month}} is ready',
  slip_corrected: 'Your pay slip for {{month, month}} was corrected',
};

/** The lines that a pay run works out. */
export const payLines = {
  basic: 'Basic pay',
  dearnessAllowance: 'Dearness allowance',
  houseRent: 'House rent allowance',
  pensionContribution: 'Pension contribution',
  arrears: 'Arrears',
  overpayment: 'Recovery of overpaid pay',
  contributionArrears: 'Pension contribution for earlier months',
  contributionRefund: 'Pension contribution refunded',
};
