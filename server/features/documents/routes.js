import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {printPaper} from '../../documents/printPaper.js';
import {SIGNED_IN} from '../../http/access.js';
import {findEmployeeInReach} from '../../registers/employees.js';
import {createSerialQueue} from '../../serialQueue.js';
import {incumbencyChartPaper} from './incumbencyChart.js';
import {paySlipPaper} from './paySlip.js';
import {pensionPapers} from './pensionPapers.js';
import {sanctionOrderPaper} from './sanctionOrder.js';
import {serviceBookPaper} from './serviceBook.js';

const RATE_LIMIT = {name: 'documents', most: 300, windowMs: 10 * MINUTE_MS};

// Rendering is CPU-bound, so interleaving documents would only multiply the memory in use.
const enqueueRendering = createSerialQueue();

const fileNameOf = ({title, employee}) =>
  `${title} ${employee?.employeeCode ?? ''}`.trim().replace(/\W+/g, '-');

/** `paperOf(context, id)` refuses a record that the caller may not see. */
const printed = (path, paperOf) => ({
  route: `GET ${path}`,
  access: SIGNED_IN,
  rateLimit: RATE_LIMIT,
  async handle(context, {params, reply}) {
    const paper = await paperOf(context, params.id);
    const bytes = await enqueueRendering(() => printPaper(context, paper));
    reply
      .type('application/pdf')
      .header(
        'content-disposition',
        `attachment; filename="${fileNameOf(paper)}.pdf"`,
      );
    return bytes;
  },
});

export default [
  printed('/documents/service-book', context =>
    serviceBookPaper(context, context.actor),
  ),
  printed('/employees/:id/documents/service-book', async (context, id) =>
    serviceBookPaper(context, await findEmployeeInReach(context, id)),
  ),
  printed('/documents/orders/:id', sanctionOrderPaper),
  printed('/documents/payslips/:id', paySlipPaper),
  printed('/documents/pension-cases/:id', pensionPapers),
  printed('/documents/incumbency/:id', incumbencyChartPaper),
];
