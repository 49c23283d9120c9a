import * as yup from 'yup';
import {ORDER_TYPES} from '../orders.js';
import {DISCIPLINARY_KINDS, EVENT_TYPES} from '../serviceBook.js';
import {
  choice,
  date,
  flag,
  form,
  id,
  listOf,
  text,
  wholeNumber,
} from './fields.js';
import {withReason} from './records.js';

const MOST_BASIC_PAY = 10_000_000;
const MOST_OTHER_DETAILS = 100;

const DETAILS = {
  designation: text(),
  officeId: id(),
  postId: id(),
  basicPay: wholeNumber(1, MOST_BASIC_PAY),
  kind: choice([...DISCIPLINARY_KINDS, 'serviceVerification']),
  toDate: date(),
  qualifying: flag().nullable(),
  orderNumber: text(),
  remarks: text(2000),
};

export const DETAIL_FIELDS = Object.keys(DETAILS);

const NEEDED = new Map([
  ['promotion', 'designation'],
  ['transfer', 'officeId'],
  ['payRevision', 'basicPay'],
  ['serviceVerification', 'toDate'],
]);

/** The detail without which this order says nothing, if there is one. */
export const neededDetail = ({type, details}) =>
  NEEDED.get(type === 'other' ? details?.kind : type);

function detailsForm(order) {
  const needed = neededDetail(order);
  return form({
    ...DETAILS,
    kind: choice(
      order.type === 'other' ? ['serviceVerification'] : DISCIPLINARY_KINDS,
    ),
    ...(needed && {[needed]: DETAILS[needed].required()}),
  });
}

// Without it, an order is refused rather than put someone out of their post.
const relievesHolder = flag();

export const orderForm = form({
  type: choice(ORDER_TYPES).required(),
  effectiveDate: date().required(),
  details: yup.lazy((details, {parent}) =>
    detailsForm({type: parent?.type, details}),
  ),
  relievesHolder,
});

/** Only what changes. A detail that is null is removed. */
export const correctionForm = withReason(
  form({
    type: choice(EVENT_TYPES).nonNullable(),
    effectiveDate: date().nonNullable(),
    details: form(DETAILS),
    // The columns of a legacy file that no order has.
    otherDetails: listOf(
      form({name: text().required(), value: text(2000)}),
      MOST_OTHER_DETAILS,
    ),
    struckOut: flag(),
    relievesHolder,
  }),
);
