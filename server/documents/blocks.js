import {INKS, PAGE, STYLES} from './look.js';

// The parts that papers are made of. Each gives a function that sets it on the Pages.

const GAP = 12;
const CELL_INSET = 5;
const ROOM_UNDER_A_HEADING = 150;
const ROOM_TO_SIGN = 40;

export const heading = text => async pages => {
  pages.y += GAP / 2;
  await pages.makeRoom(ROOM_UNDER_A_HEADING);
  await pages.write(text, STYLES.heading);
  pages.y += GAP / 3;
};

export const paragraph =
  (text, style = 'body') =>
  async pages => {
    await pages.write(text, STYLES[style]);
    pages.y += GAP;
  };

export const note = text => paragraph(text, 'label');

/** Places columns side by side. The one without a `width` takes what is left. */
function placeColumns(columns) {
  const taken = columns.reduce((sum, {width = 0}) => sum + width, 0);
  let edge = PAGE.left;
  return columns.map(({width = PAGE.width - taken, align}) => {
    edge += width;
    return {x: edge - width + CELL_INSET, width: width - 2 * CELL_INSET, align};
  });
}

/** [label, value] pairs. One without a value is left out. */
export const facts = pairs => async pages => {
  const [left, right] = placeColumns([{width: 150}, {}]);
  for (const [label, value] of pairs.filter(pair => pair[1] != null)) {
    const cells = [
      {...left, text: label, style: STYLES.label},
      {...right, text: value, style: STYLES.cell},
    ];
    await pages.put(pages.row(cells, {padding: 1.5}));
  }
  pages.y += GAP;
};

/**
 * `columns` are {title, width?, align?}, and their titles repeat on every page.
 * `total` is a last, bold row, and `empty` is said when there are no `rows`.
 */
export function table({columns, rows, total, empty}) {
  if (rows.length === 0 && empty) {
    return note(empty);
  }
  const places = placeColumns(columns);
  return async pages => {
    const rowOf = (texts, style, fill) =>
      pages.row(
        texts.map((text, index) => ({text, style, ...places[index]})),
        {padding: 3.5, ruled: true, fill},
      );
    const titles = rowOf(
      columns.map(({title}) => title),
      STYLES.strongCell,
      INKS.band,
    );
    for (const [index, texts] of (total ? [...rows, total] : rows).entries()) {
      const row = rowOf(texts, STYLES[texts === total ? 'strongCell' : 'cell']);
      if (index === 0) {
        await pages.makeRoom(titles.height + row.room);
        await pages.put(titles);
      }
      await pages.put(row, titles);
    }
    pages.y += GAP;
  };
}

/** Space to sign over the lines that name the signatory: at the right, and for a second at the left. */
export const signatures =
  ({left = [], right}) =>
  async pages => {
    const places = placeColumns([{width: PAGE.width / 2}, {align: 'right'}]);
    const row = pages.row(
      [left, right].map((lines, index) => ({
        ...places[index],
        text: lines.filter(Boolean).join('\n'),
        style: STYLES.body,
      })),
    );
    await pages.makeRoom(ROOM_TO_SIGN + row.room);
    pages.y += ROOM_TO_SIGN;
    await pages.put(row);
    pages.y += GAP;
  };
