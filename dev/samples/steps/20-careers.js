import {addYears} from '@sevabahi/rules/dates.js';
import {addServiceEvent} from '../../../server/registers/serviceBook.js';

const YEARLY_INCREMENT = 1.03;
// The rises that the pay commissions gave.
const COMMISSIONS = {1996: 3, 2006: 2.2, 2016: 2.57};

const yearOf = date => Number(date.slice(0, 4));

/** Works back from a likely pay today. */
export function payIn(year, {role, joiningDate, recordedOn}) {
  let pay =
    (role === 'employee' ? 25500 : 56100) *
    YEARLY_INCREMENT ** (year - yearOf(joiningDate));
  for (let later = year + 1; later <= yearOf(recordedOn); later++) {
    pay /= COMMISSIONS[later] ?? 1;
  }
  return Math.round(pay / 100) * 100;
}

/** Nobody writes in their own book. */
export const adminFor = ({employeeCode}) =>
  employeeCode === 'A101' ? 'A102' : 'A101';

const placeOf = (office, post) =>
  post && {office, officeId: post.officeId, post: post.title, postId: post.id};

function careerOf(person, {dewas, dhar}) {
  const {joiningDate, recordedOn, designation, officeName, role} = person;
  const years = yearOf(recordedOn) - yearOf(joiningDate);
  const hasMoved = years >= 10;
  const firstPost =
    role === 'employee' ? 'Junior Assistant' : 'Assistant Director';
  const presentPlace = placeOf(officeName, person.post);
  // Dhar's older staff came from Dewas, which gives its posts their past holders.
  const earlierPlace =
    person.officeId === dhar.id &&
    placeOf(dewas.name, dewas.posts[designation]);
  const events = [
    [
      'joining',
      joiningDate,
      {
        designation: hasMoved ? firstPost : designation,
        ...(hasMoved ? {office: 'District Office, Sehore'} : presentPlace),
        basicPay: payIn(yearOf(joiningDate), person),
      },
    ],
  ];
  if (hasMoved) {
    events.push(
      [
        'promotion',
        addYears(joiningDate, Math.floor(years / 2)),
        {designation, ...earlierPlace},
      ],
      ['transfer', addYears(joiningDate, years - 4), presentPlace],
    );
  }
  for (
    let year = yearOf(joiningDate) + 1;
    `${year}-07-01` <= recordedOn;
    year++
  ) {
    events.push([
      'payRevision',
      `${year}-07-01`,
      {
        basicPay: payIn(year, person),
        remarks: COMMISSIONS[year]
          ? 'Pay commission revision'
          : 'Annual increment',
      },
    ]);
  }
  return events;
}

// Three years are missing from one paper book, as they often are.
function isLost({employeeCode, joiningDate}, date) {
  return (
    employeeCode === 'E406' &&
    date > addYears(joiningDate, 6) &&
    date <= addYears(joiningDate, 9)
  );
}

export default async function addCareers({offices, people, as}) {
  for (const [index, person] of Object.values(people).entries()) {
    const context = as(adminFor(person), 230);
    for (const [type, effectiveDate, details] of careerOf(person, offices)) {
      if (!isLost(person, effectiveDate)) {
        const orderNumber = `Estt/${yearOf(effectiveDate)}/${100 + index * 17 + type.length}`;
        await addServiceEvent(context, {
          employeeId: person.id,
          type,
          effectiveDate,
          details: {...details, orderNumber},
          source: 'legacy',
        });
      }
    }
  }
}
