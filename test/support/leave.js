import {recordOrder} from './orders.js';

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

/** An account's lines in order, each as "date kind change = balance". */
export async function ledgerOf(person, code = 'EL') {
  const {items} = await person.get(`/leave/ledger?leaveCode=${code}&limit=200`);
  return items.map(
    ({date, kind, change, balance}) => `${date} ${kind} ${change} = ${balance}`,
  );
}

/** For tests that move a world through the leave year. */
export function leaveYearOf(world) {
  const setDate = date => world.clock.set(`${date}T00:30:00+05:30`);
  return {
    setDate,
    async liveUntil(date) {
      setDate(date);
      await world.runJob('settleLeaveYear');
    },
    recordJoining: person =>
      recordOrder(world.admin, person, 'joining', person.joiningDate),
    takeLeave: async (...leave) =>
      decide(world.officer, await applyLeave(...leave), 'sanction'),
  };
}

export const giveBackRequest = (leave, rejoinedOn) => [
  rejoinedOn ? '/joining-reports' : '/leave-withdrawals',
  {leaveApplicationId: leave.id, rejoinedOn, reason: 'Plans changed'},
];
