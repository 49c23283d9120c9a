import {formatDate} from '@sevabahi/rules/dates.js';

export const formatDays = days => `${days} ${days === 1 ? 'day' : 'days'}`;

export const formatSpan = ({fromDate, toDate}) =>
  fromDate === toDate
    ? `on ${formatDate(fromDate)}`
    : `from ${formatDate(fromDate)} to ${formatDate(toDate)}`;

/** "Pay revision", from `payRevision`. */
export const labelOf = name =>
  name
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, letter => letter.toUpperCase());

export const asLines = (...texts) => texts.flat().filter(Boolean).join('\n');

export const identityOf = (employee, designationLabel = 'Designation') => [
  ['Name', employee.fullName],
  ['Employee code', employee.employeeCode],
  [designationLabel, employee.designation],
];

export const serviceDatesOf = employee => [
  ['Date of birth', formatDate(employee.dateOfBirth)],
  ['Joining date', formatDate(employee.joiningDate)],
  ['Retirement date', formatDate(employee.retirementDate)],
  ['Pension scheme', employee.pensionScheme.toUpperCase()],
];

export const dateColumn = title => ({title, width: 78});

export const figureColumn = (title, width = 84) => ({
  title,
  width,
  align: 'right',
});
