import {hash} from 'node:crypto';
import {EVENT_TYPES, POSTING_TYPES} from '@sevabahi/rules/serviceBook.js';
import {copyRows} from '../../../db/copy.js';
import {sql} from '../../../db/sql.js';
import {addLegacyEvents} from '../../../registers/legacyRecords.js';
import {
  choice,
  date,
  optional,
  paragraph,
  required,
  TILL_DATE,
} from '../reader/columns.js';
import {RowProblem} from '../reader/RowProblem.js';
import {plainName} from '../reader/text.js';
import {DETAIL_COLUMNS, gatherDetails} from './eventDetails.js';
import {loadOfficeDirectory} from './officeDirectory.js';
import {findPosts, postKey} from './posts.js';
import {employeeCode, loadLeaveTypes} from './references.js';

/** Of what the file says and nothing looked up, so that it is the same on any day and in any column order. */
function importKeyOf({employee, type, effectiveDate}, details) {
  const said = Object.keys(details)
    .map(
      name =>
        `${Object.hasOwn(DETAIL_COLUMNS, name) ? name : plainName(name)}\0${details[name]}`,
    )
    .sort();
  const digest = hash(
    'sha256',
    [employee.id, type, effectiveDate, ...said].join('\0'),
  );
  // A person's keys share a start, and so a page of the index.
  return employee.id.slice(0, 8) + digest.slice(0, 24);
}

function checkDates(
  {employee: {dateOfBirth, retirementDate}, effectiveDate},
  {toDate},
  today,
) {
  if (effectiveDate < dateOfBirth) {
    throw new RowProblem('event_before_birth', {dateOfBirth}).at(
      'effectiveDate',
    );
  }
  if (effectiveDate > today && effectiveDate > retirementDate) {
    throw new RowProblem('import_after_service', {retirementDate}).at(
      'effectiveDate',
    );
  }
  if (toDate < effectiveDate) {
    throw new RowProblem('end_before_start').at('toDate');
  }
}

const getPostReference = ({details}) => ({
  officeId: details.officeId,
  title: details.post,
});

export default {
  columns: {
    employeeCode,
    type: required(choice('event', EVENT_TYPES), 'eventType', 'event'),
    effectiveDate: required(
      date(),
      'wef',
      'withEffectFrom',
      'effectiveFrom',
      'dateOfEffect',
      'fromDate',
      'startDate',
      'date',
    ),
    ...DETAIL_COLUMNS,
    details: optional(paragraph(4000)),
  },
  usesOtherColumn: () => true,
  load: async context => ({
    offices: await loadOfficeDirectory(context),
    leaveTypes: await loadLeaveTypes(context),
  }),
  begin: ({db}) =>
    db.run(
      sql`create temp table previewed_keys (import_key uuid primary key) on commit drop`,
    ),

  shape(given, file, cells) {
    const {employee, type, effectiveDate} = given;
    const details = gatherDetails(given, cells, file);
    const importKey = importKeyOf(given, details);
    if (details.toDate === TILL_DATE) {
      Object.assign(details, {toDate: file.today, tillDate: true});
    }
    checkDates(given, details, file.today);
    if (details.leaveCode) {
      details.leaveName = file.leaveTypes.byCode.get(details.leaveCode).name;
    }
    const offices = details.office ? file.offices.matching(details.office) : [];
    if (offices.length === 1) {
      Object.assign(details, {
        officeId: offices[0].id,
        office: offices[0].name,
      });
    }
    return {employeeId: employee.id, type, effectiveDate, details, importKey};
  },

  /** A posting that names a post on record goes on the Incumbency Chart. Any other is `unplaced`. */
  async link(context, events) {
    const postings = events.filter(
      ({type, details}) => details.post && POSTING_TYPES.includes(type),
    );
    const posts = await findPosts(
      context,
      postings.map(getPostReference).filter(({officeId}) => officeId),
    );
    const byKey = new Map(posts.map(post => [postKey(post), post]));
    for (const event of postings) {
      const post = byKey.get(postKey(getPostReference(event)));
      event.unplaced = !post;
      Object.assign(event.details, post && {postId: post.id, post: post.title});
    }
  },

  keyOf: event => event.importKey,
  findPresent: ({db}, events) =>
    db.all(sql`
      select replace(import_key::text, '-', '') as import_key
      from (select import_key from service_events union all select import_key from previewed_keys) known
      where import_key = any(${events.map(event => event.importKey)})`),
  save: addLegacyEvents,
  // A million events written and rolled back would bloat the Service Book, so a preview keeps only their keys.
  rehearse: ({db}, events) =>
    copyRows(db, 'previewed_keys', ['importKey'], events),
};
