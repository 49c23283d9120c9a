import {sql} from '../../server/db/sql.js';
import {expect, test} from './support/fixtures.js';

const SUBMISSION_COUNT = 60;

/** Adds requests whose subjects count up from "Claim 1", the newest. */
async function addSubmissions(server, employeeCode) {
  const {id, officeId} = await server.findByCode(employeeCode);
  await server.db.run(sql`
    insert into submissions (employee_id, office_id, kind, subject, body, state, created_at, created_on,
      updated_at, waiting_since)
    select ${id}, ${officeId}, 'request', 'Claim ' || number, 'Please pass it.', 'open', sent_on, sent_on, sent_on, sent_on
    from generate_series(1, ${SUBMISSION_COUNT}::int) number,
      lateral (select date '2026-12-31' - number as sent_on) dates`);
}

async function scrollUntilVisible(phone, text) {
  await phone.page.mouse.move(180, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    expect(await phone.text(text).count()).toBe(1);
  }).toPass({intervals: [100], timeout: 60_000});
}

test.beforeEach(({server}) => addSubmissions(server, 'E402'));

test('a list requests its next page before its last row is rendered', async ({
  openPhone,
}) => {
  const phone = await openPhone('E402');
  await phone.tap('Submissions');
  await phone.sees(/^Claim 15$/);
  const nextPageRequest = phone.page.waitForRequest(/\/submissions\?.*after=/);
  await phone.text(/^Claim 12$/).scrollIntoViewIfNeeded();
  await nextPageRequest;
  await phone.doesNotSee(/^Claim 50$/);
});

test('a list scrolled to its end during a refresh loads its next page afterwards', async ({
  openPhone,
}) => {
  const phone = await openPhone('E402');
  await phone.tap('Submissions');
  await phone.sees(/^Claim 1$/);

  let releaseResponses;
  const released = new Promise(resolve => (releaseResponses = resolve));
  await phone.page.route('**/api/submissions*', route =>
    released.then(() => route.continue()),
  );
  await phone.page.reload();
  await phone.tap('Submissions');
  await scrollUntilVisible(phone, /^Claim 50$/);

  const nextPageResponse = phone.page.waitForResponse(
    /\/submissions\?.*after=/,
  );
  releaseResponses();
  await nextPageResponse;
  await scrollUntilVisible(phone, /^Claim 60$/);
});
