export const leaveFields = (fromDate, toDate = fromDate, fields) => ({
  leaveCode: 'EL',
  fromDate,
  toDate,
  reason: 'Family function',
  ...fields,
});

export const applyLeave = (person, ...dates) =>
  person.post('/leave-applications', leaveFields(...dates));

export const tryLeave = (person, ...dates) =>
  person.send('POST', '/leave-applications', leaveFields(...dates));

export const decide = (officer, {id}, decision, remark = 'Seen') =>
  officer.post(`/applications/${id}/decision`, {decision, remark});

export async function balanceOf(person, code = 'EL') {
  const {leaveBalances} = await person.get('/me');
  const {balance, reserved, available} = leaveBalances.find(
    ({leaveCode}) => leaveCode === code,
  );
  return {balance, reserved, available};
}
