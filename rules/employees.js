import {addDays, addMonths, addYears, endOfMonth} from './dates.js';

export const ROLES = ['employee', 'officer', 'pensionAuthority', 'admin'];
export const STATUSES = ['active', 'retired', 'suspended'];
export const PENSION_SCHEMES = ['ops', 'nps', 'ups'];

/** What the administrator's Home counts, each as far as the limit. */
export const ATTENTION_KINDS = [
  'withoutOfficer',
  'withoutBalance',
  'withoutBasicPay',
  'doubtfulDates',
];
export const ATTENTION_COUNT_LIMIT = 1000;

const RETIREMENT_AGE = 60;
const PENSION_WINDOW_MONTHS = 24;
const NPS_START = '2004-01-01';

/** An age is reached the day before the birthday, so those born on the 1st retire a month sooner. */
export const defaultRetirementDate = dateOfBirth =>
  endOfMonth(addDays(addYears(dateOfBirth, RETIREMENT_AGE), -1));

export const defaultPensionScheme = joiningDate =>
  joiningDate < NPS_START ? 'ops' : 'nps';

export function withEmployeeDefaults(employee, today) {
  const retirementDate =
    employee.retirementDate ?? defaultRetirementDate(employee.dateOfBirth);
  return {
    ...employee,
    email: employee.email ?? null,
    role: employee.role ?? 'employee',
    status: retirementDate < today ? 'retired' : (employee.status ?? 'active'),
    retirementDate,
    pensionScheme:
      employee.pensionScheme ?? defaultPensionScheme(employee.joiningDate),
  };
}

/** Whether `status` is retired although `retirementDate` has not passed. */
export const isPrematurelyRetired = ({status, retirementDate}, today) =>
  status === 'retired' && retirementDate >= today;

/** All that anyone may change in their own record. */
export const CONTACT_FIELDS = ['mobile', 'email'];

/** Empties a retirement date or a scheme that is only the default, so that it follows an edited date. */
export const withoutDefaults = employee => ({
  ...employee,
  ...(employee.retirementDate ===
    defaultRetirementDate(employee.dateOfBirth) && {retirementDate: null}),
  ...(employee.pensionScheme === defaultPensionScheme(employee.joiningDate) && {
    pensionScheme: null,
  }),
});

/** The record after an edit. Status and retirement date follow each other. */
export function withEdits(employee, edits, today) {
  const following =
    employee.retirementDate < today
      ? {status: null}
      : edits.status === 'retired' && {retirementDate: addDays(today, -1)};
  return withEmployeeDefaults(
    {...withoutDefaults(employee), ...following, ...edits},
    today,
  );
}

/** The latest retirement date for which pension papers may be started today. */
export const pensionHorizon = today => addMonths(today, PENSION_WINDOW_MONTHS);

export const isPensionEligible = (employee, today) =>
  employee.retirementDate <= pensionHorizon(today);
