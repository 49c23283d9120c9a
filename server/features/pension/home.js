import {actingRole} from '@sevabahi/rules/access.js';
import {sql} from '../../db/sql.js';
import {inQueue} from './queue.js';

const countOf = (context, state) =>
  sql`(select count(*) from pension_cases c where ${inQueue(context, state)})`;

export default context =>
  actingRole(context.actor) === 'pensionAuthority'
    ? {
        pensionQueueCount: countOf(context, 'submitted'),
        flaggedPensionCount: countOf(context, 'flagged'),
      }
    : {};
