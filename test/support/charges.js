export const chargeFields = (officer, office, fields) => ({
  employeeId: officer.id,
  officeId: office.id,
  fromDate: '2027-01-07',
  toDate: '2027-01-20',
  reason: 'The post is vacant',
  ...fields,
});
