import {DECISIONS} from '../applications.js';
import {choice, flag, form, text, wholeNumber} from './fields.js';

export const decisionForm = form({
  decision: choice(DECISIONS).required(),
  remark: text(1000),
  // The revision that the officer read. An application edited since is not decided unseen.
  revision: wholeNumber(1, 1_000_000),
  // Extraordinary leave counts toward pension only when it is sanctioned as medical.
  medical: flag(),
});
