import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@sevabahi/rules/dates.js';
import {
  MOST_REPLIES,
  SUBMISSION_KINDS,
  submissionActions,
} from '@sevabahi/rules/submissions.js';
import fc from 'fast-check';
import {anyDate, holdsForAll} from '../support/properties.js';

const maybe = value => fc.constantFrom(value, null);
const anyParty = fc.constantFrom('sender', 'officer');
const anySubmission = fc.record({
  kind: fc.constantFrom(...SUBMISSION_KINDS),
  state: fc.constantFrom('open', 'replied'),
  createdOn: anyDate(),
  replyCount: fc.constantFrom(0, MOST_REPLIES - 1, MOST_REPLIES),
  answeredBy: maybe('an officer'),
  sentUpAt: maybe('earlier'),
  higherOfficeId: maybe('an office'),
});

test('a closed submission allows nothing', () =>
  holdsForAll(anySubmission, anyParty, anyDate(), (submission, party, today) =>
    assert.deepEqual(
      submissionActions({...submission, state: 'closed'}, party, today),
      [],
    ),
  ));

test('both reply until the thread is full, and only the sender closes a grievance', () =>
  holdsForAll(
    anySubmission,
    anyParty,
    anyDate(),
    (submission, party, today) => {
      const actions = submissionActions(submission, party, today);
      assert.equal(actions.includes('reply'), submission.replyCount < 500);
      assert.equal(
        actions.includes('close'),
        party === 'sender' || submission.kind !== 'grievance',
      );
    },
  ));

test('a grievance goes up once, after an answer or 21 days, if there is somewhere to go', () =>
  holdsForAll(anySubmission, fc.integer({min: 19, max: 22}), (any, days) => {
    const goesUp = (kind, party) =>
      submissionActions(
        {...any, kind},
        party,
        addDays(any.createdOn, days),
      ).includes('sendUp');
    assert.equal(
      goesUp('grievance', 'sender'),
      Boolean(
        !any.sentUpAt && any.higherOfficeId && (any.answeredBy || days >= 21),
      ),
    );
    assert.ok(!goesUp('grievance', 'officer') && !goesUp('request', 'sender'));
  }));
