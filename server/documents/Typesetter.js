// The font engine shapes a word by the script of its first letter, so Devanagari is
// set in runs of its own. pdfkit's wrapping can't do that, nor carry a table row over a page.
const DEVANAGARI_RUN = /(\p{sc=Deva}(?:\p{scx=Deva}|\p{Join_Control}| )*)/u;

const syllables = new Intl.Segmenter('hi');

const runsOf = text =>
  text
    .split(DEVANAGARI_RUN)
    .map((run, index) => ({run, isDevanagari: index % 2 === 1}))
    .filter(({run}) => run);

/** Measures, breaks and draws text on a pdfkit document, in one of the STYLES. */
export class Typesetter {
  constructor(pdf) {
    this.pdf = pdf;
  }

  #use({font, size}) {
    this.pdf.font(font, size);
  }

  #widthOf(text) {
    return runsOf(text).reduce(
      (width, {run}) => width + this.pdf.widthOfString(run),
      0,
    );
  }

  /** Words with their spaces; one wider than the line comes as its syllables. */
  #piecesOf(paragraph, width) {
    return (paragraph.match(/\S+/g) ?? []).flatMap(word =>
      this.#widthOf(`${word} `) > width
        ? Array.from(syllables.segment(`${word} `), ({segment}) => segment)
        : `${word} `,
    );
  }

  breakLines(text, style, width) {
    this.#use(style);
    return String(text ?? '')
      .split(/\s*\n\s*/)
      .flatMap(paragraph => {
        const lines = [''];
        let used = 0;
        for (const piece of this.#piecesOf(paragraph, width)) {
          const needed = this.#widthOf(piece);
          if (used > 0 && used + needed > width && piece !== ' ') {
            lines.push('');
            used = 0;
          }
          lines[lines.length - 1] += piece;
          used += needed;
        }
        return lines.map(line => line.trimEnd());
      });
  }

  /** The text on one line, cut short if it must be. */
  shorten(text, style, width) {
    const [first, ...rest] = this.breakLines(text, style, width - style.size);
    return rest.length > 0 ? `${first}…` : first;
  }

  draw(line, style, {x, y, width, align}) {
    const {pdf} = this;
    this.#use(style);
    pdf.fillColor(style.color);
    const share = {right: 1, center: 0.5}[align];
    pdf.x = share ? x + share * (width - this.#widthOf(line)) : x;
    for (const {run, isDevanagari} of runsOf(line)) {
      // Shaping reorders letters, so the text as typed is kept for searching and copying.
      if (isDevanagari) {
        pdf.markContent('Span', {actual: run, lang: 'hi'});
      }
      pdf.text(run, pdf.x, y, {lineBreak: false});
      if (isDevanagari) {
        pdf.endMarkedContent();
      }
    }
  }
}
