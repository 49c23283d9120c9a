import {MOST_INSTALMENTS} from '../loans.js';
import {date, flag, form, rupees, text, wholeNumber} from './fields.js';

export const loanTermsForm = form({
  amount: rupees().required(),
  instalments: wholeNumber(1, MOST_INSTALMENTS).required(),
});

export const loanForm = loanTermsForm.shape({
  loanType: text(40).required(),
  purpose: text(1000).required(),
});

export const loanTypeForm = form({
  name: text(80).required(),
  ceiling: rupees(),
  offered: flag(),
});

export const loanTypeEditForm = loanTypeForm.partial();

export const repaymentForm = form({
  amount: rupees().required(),
  date: date().required(),
  reason: text(500).required(),
});

export const reversalForm = form({reason: text(500).required()});
