import {randomUUID} from 'node:crypto';

const urlOf = ({id}) => `/employees/${id}/service-events`;

export const orderFields = (type, effectiveDate, details, fields) => ({
  type,
  effectiveDate,
  details: {orderNumber: 'Estt/1', ...details},
  ...fields,
});

export const recordOrder = (author, employee, ...order) =>
  author.post(urlOf(employee), orderFields(...order));

export const tryOrder = (author, employee, ...order) =>
  author.send('POST', urlOf(employee), orderFields(...order));

const patchOf = (records, {id}, changes) => [
  `/admin/${records}/${id}`,
  {reason: 'As in the paper record', ...changes},
];

export const edit = (admin, ...what) => admin.patch(...patchOf(...what));

export const tryEdit = (admin, ...what) =>
  admin.send('PATCH', ...patchOf(...what));

export const correct = (admin, ...what) =>
  edit(admin, 'service-events', ...what);

export const tryCorrect = (admin, ...what) =>
  tryEdit(admin, 'service-events', ...what);

export const strikeOut = (admin, event) =>
  correct(admin, event, {struckOut: true});

export const addPost = (admin, officeId, title = `Post ${randomUUID()}`) =>
  admin.post('/admin/posts', {officeId, title});

/** The details of a posting to this post. */
export const into = ({id, officeId}) => ({officeId, postId: id});

/** A post's `holderId` today, and its `terms` as [employeeId, fromDate, toDate], latest first. */
export async function readPost(reader, {id, officeId}) {
  const {items} = await reader.get(
    `/incumbency?officeId=${officeId}&limit=200`,
  );
  const {holder, incumbencies} = items.find(post => post.id === id);
  return {
    holderId: holder?.employeeId ?? null,
    terms: incumbencies.map(held => [
      held.employeeId,
      held.fromDate,
      held.toDate,
    ]),
  };
}
