import {formatDate} from '@sevabahi/rules/dates.js';
import {figureInEnglish} from '@sevabahi/rules/pension/inEnglish.js';
import {PENSION_SHEET} from '@sevabahi/rules/texts/pensionSheet.js';
import {localTimeOf} from '../../context.js';
import {
  facts,
  heading,
  note,
  paragraph,
  signatures,
  table,
} from '../../documents/blocks.js';
import {readPensionCase} from '../pension/queries.js';
import {
  asLines,
  dateColumn,
  figureColumn,
  formatSpan,
  identityOf,
  labelOf,
  serviceDatesOf,
} from './wording.js';

const RELATIVE_COLUMNS = [
  {title: 'Name'},
  {title: 'Relation', width: 84},
  dateColumn('Born'),
];

const relativeRow = ({fullName, guardianName, relation, dateOfBirth}) => [
  asLines(fullName, guardianName && `Guardian: ${guardianName}`),
  PENSION_SHEET.relation[relation],
  formatDate(dateOfBirth),
];

const relatives = ({nominees, family}) => [
  heading('Nominees'),
  table({
    columns: [...RELATIVE_COLUMNS, figureColumn('Share', 56)],
    rows: nominees.map(nominee => [
      ...relativeRow(nominee),
      `${nominee.sharePercent}%`,
    ]),
  }),
  family.length > 0 && [
    heading('Other members of the family'),
    table({columns: RELATIVE_COLUMNS, rows: family.map(relativeRow)}),
  ],
];

const bank = ({holderName, bankName, accountNumber, ifsc}) => [
  heading('Bank account'),
  facts([
    ['Account holder', holderName],
    ['Bank', bankName],
    ['Account number', accountNumber],
    ['IFSC', ifsc],
  ]),
];

const workedSheet = ({basis, isEstimate, figures, missing, gaps}) => [
  heading(isEstimate ? 'Worked sheet (estimate)' : 'Worked sheet'),
  note(
    asLines(
      `Worked out from the registers on ${formatDate(basis.workedOn)}.`,
      missing.map(name => PENSION_SHEET.missing[name]),
      gaps.map(gap => `The Service Book has a gap ${formatSpan(gap)}.`),
    ),
  ),
  table({
    columns: [
      {title: 'Figure', width: 104},
      {title: 'Rule and working'},
      figureColumn('Amount'),
    ],
    rows: figures
      .map(figureInEnglish)
      .map(({label, rule, working, amount}) => [
        label,
        asLines(rule, working),
        amount,
      ]),
  }),
];

const progress = ({settings}, history) => [
  heading('History'),
  table({
    columns: [
      dateColumn('Date'),
      {title: 'State', width: 70},
      {title: 'By', width: 140},
      {title: 'Remark'},
    ],
    rows: history.map(({at, state, actorName, remark}) => [
      formatDate(localTimeOf(settings, at)),
      labelOf(state),
      actorName,
      remark,
    ]),
  }),
];

export async function pensionPapers(context, id) {
  const papers = await readPensionCase(context, id);
  const {applicant, serviceSummary, state, history} = papers;
  const approval =
    state === 'approved' && history.findLast(change => change.state === state);
  return {
    title: 'Pension Papers',
    employee: applicant,
    blocks: [
      papers.flagged &&
        paragraph(
          'The registers have changed since these papers were approved. The figures below are the approved ones, and the pension authority must look at them again.',
          'strong',
        ),
      facts([
        ...identityOf(applicant),
        ...serviceDatesOf({
          ...serviceSummary.basis,
          pensionScheme: serviceSummary.basis.scheme,
        }),
        [
          'These papers are',
          approval ? 'Approved' : `${labelOf(state)}, and not yet approved`,
        ],
      ]),
      relatives(papers),
      bank(papers.bankAccount),
      workedSheet(serviceSummary),
      progress(context, history),
      heading('Declaration'),
      paragraph(PENSION_SHEET.declaration),
      signatures({
        left: [applicant.fullName, 'Applicant'],
        right: [approval.actorName, 'Pension authority'],
      }),
    ],
  };
}
