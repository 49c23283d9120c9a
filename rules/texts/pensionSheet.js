/**
 * The English of the worked sheet and the papers. The app reads it under the key
 * `pensionSheet`, and the printed papers through pension/inEnglish.js.
 */
export const PENSION_SHEET = {
  figure: {
    halfYears: 'Qualifying service',
    emoluments: 'Last pay with DA',
    pension: 'Monthly pension',
    commutedLumpSum: 'Commuted lump sum',
    reducedPension: 'Monthly pension after commuting',
    serviceGratuity: 'Service gratuity',
    retirementGratuity: 'Retirement gratuity',
    dues: 'Dues against gratuity',
    leaveEncashment: 'Leave encashment',
    familyPension: 'Monthly family pension',
    enhancedFamilyPension: 'Enhanced family pension',
  },
  amount: {
    rupees: '{{amount, rupees}}',
    service: '{{years}} yr {{months}} mo ({{amount}} half-years)',
    unknown: 'Not known yet',
    notDue: 'Not due',
    fromFund: 'From the fund',
  },
  rule: {
    halfYears:
      'Service runs from joining to retirement, both days counted, less periods that do not qualify. Three months or more left over count as a half-year.',
    emoluments:
      'The basic pay and the dearness allowance (DA) known to apply on the retirement date. DA is rounded to the nearest rupee.',
    pension:
      'Due from {{from}} half-years. It is {{percent}}% of the last basic pay or of the last ten months’ average, whichever is more, rounded up. It is at least {{floor, rupees}} and at most {{ceiling, rupees}}.',
    fromFund:
      'Under the National Pension System and the Unified Pension Scheme, the pension comes from the fund. This sheet gives the gratuity and the leave encashment.',
    commutedLumpSum:
      'Up to {{limit}}% of the pension, with paise dropped, may be given up for a lump sum: that part × 12 × the factor for the age at the next birthday, rounded up.',
    reducedPension: 'The pension, less the part that is commuted.',
    serviceGratuity:
      'Paid once in place of a pension, below {{below}} half-years: {{percent}}% of last pay with DA for each half-year, rounded up.',
    retirementGratuity:
      'Due from {{from}} half-years. It is {{percent}}% of last pay with DA for each half-year, counting {{most}} at most, rounded up. The ceiling is {{ceiling, rupees}}.',
    dues: 'What is still owed on loans at retirement is taken from the gratuity. Instalments paid before then bring it down.',
    leaveEncashment:
      'A thirtieth of last pay with DA for each day of earned leave, counting {{most}} days at most, rounded up.',
    familyPension:
      'Paid to the family after the pensioner’s death: {{percent}}% of the last basic pay, rounded up. It is at least {{floor, rupees}} and at most {{ceiling, rupees}}.',
    enhancedFamilyPension:
      'The higher monthly rate that a family may get at first: {{percent}}% of the last basic pay, rounded up. It is no more than the pension, and no less than the family pension.',
  },
  working: {
    served:
      'Service from {{fromDate, date}} to {{toDate, date}}: {{years}} yr {{months}} mo {{days}} d',
    notCounted:
      'Less {{fromDate, date}} to {{toDate, date}}, which does not qualify: {{years}} yr {{months}} mo {{days}} d',
    qualifying:
      '{{years}} yr {{months}} mo {{days}} d counts as {{amount}} half-years',
    lastPay: 'Last basic pay: {{amount, rupees}}',
    averagePay: 'Average of the last ten months: {{amount, rupees}}',
    allowance: 'DA at {{percent}}%: {{amount, rupees}}',
    share: '{{percent}}% of {{base, rupees}} = {{amount, rupees}}',
    raised: 'Raised to the lowest allowed: {{amount, rupees}}',
    capped: 'Held to the highest allowed: {{amount, rupees}}',
    tooShort: 'Half-years served: {{halfYears}}. Needed: {{from}}.',
    perHalfYear:
      '{{percent}}% of {{base, rupees}} × {{halfYears}} half-years = {{amount, rupees}}',
    notCommuted: 'No part of the pension is commuted.',
    factor: 'Factor for age {{age}} at the next birthday: {{factor}}',
    lumpSum: '{{part, rupees}} × 12 × {{factor}} = {{amount, rupees}}',
    less: '{{base, rupees}} − {{part, rupees}} = {{amount, rupees}}',
    noLoans: 'No loan is outstanding.',
    loan: 'Loan of {{principal, rupees}}: {{amount, rupees}} outstanding',
    gratuityLeft: 'Gratuity left after dues: {{amount, rupees}}',
    duesLeft: 'Still owed after the whole gratuity: {{amount, rupees}}',
    leaveBalance: 'Days of earned leave on {{date, date}}: {{days}}',
    encashed: '{{base, rupees}} ÷ 30 × {{days}} = {{amount, rupees}}',
  },
  missing: {
    lastPay: 'The Service Book has no basic pay.',
    averagePay:
      'The Service Book lacks the basic pay for part of the last ten months.',
    dearnessAllowance: 'No DA rate has been entered for the retirement date.',
    earnedLeave: 'The earned leave account has no opening balance.',
    commutationFactor: 'There is no commutation factor for this age.',
    rates: 'The pension rates for the retirement date have not been entered.',
  },
  relation: {
    spouse: 'Spouse',
    son: 'Son',
    daughter: 'Daughter',
    mother: 'Mother',
    father: 'Father',
    brother: 'Brother',
    sister: 'Sister',
    grandchild: 'Grandchild',
    other: 'Other',
  },
  declaration:
    'I declare that the details in these papers are true and complete. I agree that Government dues, and anything paid to me in excess, may be recovered from my retirement benefits.',
};
