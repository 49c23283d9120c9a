import {randomUUID} from 'node:crypto';
import {copyRows} from '../../../db/copy.js';
import {sql} from '../../../db/sql.js';
import {required, text} from '../reader/columns.js';
import {loadOfficeDirectory, nameKey} from './officeDirectory.js';

export const postKey = ({officeId, title}) => `${officeId} ${nameKey(title)}`;

/** The posts that match any of `references`, each an {officeId, title}. */
export const findPosts = ({db}, references) =>
  db.all(sql`
    select p.*
    from (select distinct * from json_to_recordset(${JSON.stringify(references)}) r ("officeId" uuid, title text)) r,
      lateral (
        select id, office_id, title from posts
        where office_id = r."officeId" and lower(title) = lower(r.title) limit 1) p`);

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
  findPresent: findPosts,
  save: ({db}, posts) =>
    copyRows(db, 'posts', ['id', 'officeId', 'title'], posts),
  entity: 'post',
};
