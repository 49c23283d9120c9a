export const submissionFields = fields => ({
  kind: 'grievance',
  subject: 'Travel claim unpaid',
  body: 'My claim for the October tour has not been paid.',
  ...fields,
});

export const submit = (person, fields) =>
  person.post('/submissions', submissionFields(fields));

export const reply = (person, {id}, body = 'Noted') =>
  person.post(`/submissions/${id}/replies`, {body});

export const idsAt = async (person, url) =>
  (await person.get(url)).items.map(({id}) => id);

export const latestNotice = async person =>
  (await person.get('/notifications')).items[0]?.textKey;

/** A new office with an officer and an employee. */
export async function addStaffedOffice(world, parent) {
  const office = await world.addOffice({parentOfficeId: parent?.id});
  const officeId = office.id;
  return {
    ...office,
    officer: await world.addEmployee({officeId, role: 'officer'}),
    employee: await world.addEmployee({officeId}),
  };
}
