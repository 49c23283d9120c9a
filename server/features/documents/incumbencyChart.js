import {formatDate} from '@sevabahi/rules/dates.js';
import {heading, table} from '../../documents/blocks.js';
import {lastDayOf, readChart} from '../../registers/incumbency.js';
import {officeInReach} from '../incumbency/queries.js';
import {readOffice} from '../records/offices.js';
import {dateColumn} from './wording.js';

const nameOf = ({fullName, employeeCode}) => `${fullName} (${employeeCode})`;

function endOf(held, today) {
  if (held.toDate || lastDayOf(held) < today) {
    return formatDate(lastDayOf(held));
  }
  return held.fromDate > today ? 'To join' : 'Till date';
}

export async function incumbencyChartPaper(context, officeId) {
  const {today} = context;
  const office = await readOffice(context, officeInReach(context, officeId));
  const posts = await readChart(context, officeId);
  const postColumn = {title: 'Post', width: 160};
  return {
    title: 'Incumbency Chart',
    officeName: office.name,
    blocks: [
      heading(`Holders on ${formatDate(today)}`),
      table({
        columns: [postColumn, {title: 'Holder'}, dateColumn('Since')],
        rows: posts.map(({title, holder}) =>
          holder
            ? [title, nameOf(holder), formatDate(holder.fromDate)]
            : [title, 'Vacant'],
        ),
        empty: 'This office has no posts yet.',
      }),
      heading('Everyone who has held each post'),
      table({
        columns: [
          postColumn,
          {title: 'Holder'},
          dateColumn('From'),
          dateColumn('To'),
        ],
        rows: posts.flatMap(({title, incumbencies}) =>
          incumbencies
            .toReversed()
            .map(held => [
              title,
              nameOf(held),
              formatDate(held.fromDate),
              endOf(held, today),
            ]),
        ),
        empty: 'No holder is on record.',
      }),
    ],
  };
}
