import {setImmediate as letOthersRun} from 'node:timers/promises';
import {INKS, PAGE, STYLES} from './look.js';
import {Typesetter} from './Typesetter.js';

const TALLEST_UNBROKEN_ROW = 200;
const FULL_WIDTH = {x: PAGE.left, width: PAGE.width};

/** Sets rows of text one under another, turning the page when it is full. */
export class Pages {
  y = PAGE.top;

  constructor(pdf, runningHead) {
    this.pdf = pdf;
    this.type = new Typesetter(pdf);
    this.runningHead = runningHead;
  }

  /** Breaks `cells`, each {text, style, x?, width?, align?}, into a row that `put` can draw. */
  row(cells, {padding = 0, fill, ruled} = {}) {
    const broken = cells.map(
      ({text, style, align, x = PAGE.left, width = PAGE.width}) => ({
        lines: this.type.breakLines(text, style, width),
        style,
        align,
        x,
        width,
      }),
    );
    const lineCount = Math.max(...broken.map(({lines}) => lines.length));
    const leading = Math.max(...broken.map(({style}) => style.leading));
    const height = lineCount * leading + 2 * padding;
    return {
      cells: broken,
      lineCount,
      leading,
      padding,
      fill,
      ruled,
      height,
      room: Math.min(height, TALLEST_UNBROKEN_ROW),
    };
  }

  rule(color = INKS.rule, thickness = 0.5) {
    this.pdf
      .moveTo(PAGE.left, this.y)
      .lineTo(PAGE.left + PAGE.width, this.y)
      .lineWidth(thickness)
      .stroke(color);
  }

  inMargin(text, place) {
    const box = {...FULL_WIDTH, ...place};
    const line = this.type.shorten(text, STYLES.margin, box.width);
    this.type.draw(line, STYLES.margin, box);
  }

  /** Turns the page unless `height` fits on this one. The `repeated` row heads the new page. */
  async makeRoom(height, repeated) {
    if (this.y + height <= PAGE.bottom) {
      return;
    }
    // A long Service Book must not hold up other requests.
    await letOthersRun();
    this.pdf.addPage();
    this.inMargin(this.runningHead, {y: PAGE.top});
    this.y = PAGE.top + 2 * STYLES.margin.leading;
    if (repeated) {
      await this.put(repeated);
    }
  }

  async put(row, repeated) {
    const {cells, lineCount, leading, padding} = row;
    await this.makeRoom(row.room, repeated);
    if (row.fill) {
      this.pdf.rect(PAGE.left, this.y, PAGE.width, row.height).fill(row.fill);
    }
    this.y += padding;
    for (let index = 0; index < lineCount; index++) {
      await this.makeRoom(leading, repeated);
      for (const {lines, style, x, width, align} of cells) {
        if (lines[index]) {
          this.type.draw(lines[index], style, {x, y: this.y, width, align});
        }
      }
      this.y += leading;
    }
    this.y += padding;
    if (row.ruled) {
      this.rule();
    }
  }

  write(text, style, align) {
    return this.put(this.row([{text, style, align}]));
  }
}
