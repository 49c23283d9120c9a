import {
  closeSubmission,
  markSubmissionRead,
  replyToSubmission,
  sendGrievanceUp,
  sendSubmission,
} from '../../../server/features/submissions/actions.js';

const reply = body => (context, id) => replyToSubmission(context, id, {body});

// `sent` and each of `then` say who acted, and how many days ago.
const THREADS = [
  {
    sent: ['E401', 48],
    kind: 'request',
    subject: 'No-objection certificate for a passport',
    body: 'I am applying for a passport. Please issue a no-objection certificate.',
    then: [
      ['O301', 45, reply('It is signed. Collect it from the head clerk.')],
      ['E401', 44, reply('Collected. Thank you, sir.')],
      ['E401', 44, closeSubmission],
    ],
  },
  {
    sent: ['E401', 6],
    kind: 'grievance',
    subject: 'Tour allowance unpaid for three months',
    body: 'I sent my claim of ₹4,860 for the seed survey tour three months ago. It has not been paid.',
    then: [
      [
        'O301',
        2,
        reply(
          'The treasury returned the bill for a missing signature. It went back today, and should be paid within a week.',
        ),
      ],
    ],
  },
  {
    sent: ['E410', 3],
    kind: 'report',
    subject: 'Record room roof is leaking',
    body: 'Water came in above the second rack last night. I have moved the files to the meeting room.',
  },
  {
    sent: ['E412', 1],
    kind: 'request',
    subject: 'Nomination for e-Office training',
    body: 'Please nominate me for next month’s three-day course in Bhopal.',
  },
  {
    sent: ['E415', 25],
    kind: 'grievance',
    subject: 'Government quarters passed over',
    body: 'I am first on the waiting list, but the vacant quarters went to someone below me.',
  },
  {
    sent: ['E418', 30],
    kind: 'grievance',
    subject: 'Increment not given',
    body: 'My yearly increment is missing from my pay.',
    then: [
      ['O302', 20, reply('It is held until your typing test is passed.')],
      ['E418', 19, reply('I passed it last year and gave in the certificate.')],
      ['E418', 4, sendGrievanceUp],
    ],
  },
];

export default async function addSubmissions({as}) {
  for (const {sent, then = [], ...fields} of THREADS) {
    const {id} = await sendSubmission(as(...sent), fields);
    for (const [code, daysAgo, action] of then) {
      await markSubmissionRead(as(code, daysAgo), id);
      await action(as(code, daysAgo), id);
    }
  }
}
