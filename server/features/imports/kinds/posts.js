import {randomUUID} from 'node:crypto';
import {copyRows} from '../../../db/copy.js';
import {sql} from '../../../db/sql.js';
import {required, text} from '../reader/columns.js';
import {loadOfficeDirectory, nameKey} from './officeDirectory.js';

export const postKey = ({officeId, title}) => `${officeId} ${nameKey(title)}`;

export const findPostsOf = ({db}, records) =>
  db.all(sql`
    select id, office_id, title from posts
    where office_id = any(${[...new Set(records.map(({officeId}) => officeId))]})`);

export default {
  columns: {
    office: required(text(1000), 'officeName'),
    title: required(text(), 'post', 'postTitle', 'postName'),
  },
  load: async context => ({offices: await loadOfficeDirectory(context)}),

  shape({office, title}, {offices}) {
    const {id: officeId, name: officeName} = offices.named(office, 'office');
    return {id: randomUUID(), officeId, officeName, title};
  },

  keyOf: postKey,
  findPresent: findPostsOf,
  save: ({db}, posts) =>
    copyRows(db, 'posts', ['id', 'officeId', 'title'], posts),
  entity: 'post',
};
