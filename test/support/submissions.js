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
