import {isDate} from './dates.js';

export const EVENT_TYPES = [
  'joining',
  'promotion',
  'transfer',
  'payRevision',
  'leave',
  'loan',
  'disciplinary',
  'other',
];

export const POSTING_TYPES = ['joining', 'promotion', 'transfer'];

export const DISCIPLINARY_KINDS = [
  'censure',
  'penalty',
  'suspension',
  'reinstatement',
];

/** The values of `details.kind` that name an event better than its type does. */
const EVENT_KINDS = [
  ...DISCIPLINARY_KINDS,
  'serviceVerification',
  'leaveGivenBack',
  'pensionApproved',
];

/** What an event is called: one of EVENT_KINDS or EVENT_TYPES. */
export const eventHeading = ({type, details}) =>
  EVENT_KINDS.includes(details.kind) ? details.kind : type;

/** Whether a sanction or an approval wrote the event, together with other registers. */
export const followsDecision = ({source, sourceRef}) =>
  source === 'live' && Boolean(sourceRef);

// In the order in which they are shown.
const DETAIL_FORMATS = new Map(
  Object.entries({
    designation: 'text',
    office: 'text',
    post: 'text',
    basicPay: 'rupees',
    leaveName: 'text',
    leaveCode: 'text',
    days: 'days',
    loanName: 'text',
    amount: 'rupees',
    instalments: 'text',
    toDate: 'date',
    medical: 'flag',
    qualifying: 'flag',
    orderNumber: 'text',
    remarks: 'text',
    details: 'text',
  }),
);

// A paper record may hold anything under a name that we also use.
const FITS = {
  rupees: Number.isInteger,
  days: Number.isFinite,
  date: isDate,
  flag: value => typeof value === 'boolean',
};

const isForMachines = (name, details) =>
  ['officeId', 'postId', 'leaveApplicationId', 'tillDate'].includes(name) ||
  (name === 'kind' && EVENT_KINDS.includes(details.kind)) ||
  (name === 'leaveCode' && details.leaveName) ||
  (name === 'loanType' && details.loanName);

const asText = value =>
  typeof value === 'object'
    ? Object.values(value ?? {})
        .map(asText)
        .join(', ')
    : String(value);

/**
 * An event's details for a reader, as {name, value, format, known}. `format` is text,
 * rupees, days, date or flag. One that is not `known` is a legacy file's own column.
 */
export function shownDetails({details}) {
  return [...new Set([...DETAIL_FORMATS.keys(), ...Object.keys(details)])]
    .filter(name => details[name] != null && !isForMachines(name, details))
    .map(name => {
      const [value, format] = [details[name], DETAIL_FORMATS.get(name)];
      return FITS[format]?.(value)
        ? {name, value, format, known: true}
        : {name, value: asText(value), format: 'text', known: Boolean(format)};
    });
}
