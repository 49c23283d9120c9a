import {sql} from '../../db/sql.js';

/** The kinds of application whose sanction is an order, with the series that it is numbered in. */
const SERIES = {leave: 'LV', loan: 'LN'};

const asOfToday = ({fullName, employeeCode, designation, officeName}) => ({
  fullName,
  employeeCode,
  designation,
  officeName,
});

/**
 * The value of an application's `sanction_order`. One sequence serves the whole
 * government, so that no sanction waits for another's number.
 */
export function issueSanctionOrder({actor, today}, applicant, application) {
  const {kind, decidingOfficeId} = application;
  const order = {
    date: today,
    applicant: asOfToday(applicant),
    officer: asOfToday(actor),
    inAdditionalCharge: actor.officeId !== decidingOfficeId,
  };
  const officeName =
    decidingOfficeId === applicant.officeId
      ? applicant.officeName
      : sql`(select name from offices where id = ${decidingOfficeId})`;
  return (
    SERIES[kind] &&
    sql`${order}::jsonb || jsonb_build_object(
      'number', ${`${SERIES[kind]}/${today.slice(0, 4)}/`}::text || nextval('sanction_order_numbers'),
      'officeName', ${officeName}::text)`
  );
}
