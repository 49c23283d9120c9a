import {buffer} from 'node:stream/consumers';
import {formatDate} from '@sevabahi/rules/dates.js';
import PDFDocument from 'pdfkit';
import {FONTS, INKS, PAGE, STYLES} from './look.js';
import {Pages} from './Pages.js';

const FOOTER_SUBJECT_WIDTH = 310;

async function setLetterhead(pages, {governmentName, officeName, title}) {
  await pages.write(governmentName, STYLES.government, 'center');
  await pages.write(officeName, STYLES.office, 'center');
  pages.y += 8;
  pages.rule(INKS.heading, 1.25);
  pages.y += 12;
  await pages.write(title, STYLES.title, 'center');
  pages.y += 10;
}

function setFooters(pages, subject, today) {
  const {count} = pages.pdf.bufferedPageRange();
  const printed = `Printed on ${formatDate(today)}`;
  for (let index = 0; index < count; index++) {
    pages.pdf.switchToPage(index);
    pages.inMargin(subject, {y: PAGE.footer, width: FOOTER_SUBJECT_WIDTH});
    pages.inMargin(`${printed} · Page ${index + 1} of ${count}`, {
      y: PAGE.footer,
      align: 'right',
    });
  }
}

/**
 * Gives a paper as the bytes of an A4 PDF. `blocks` come from blocks.js, and may be
 * nested or false. The `employee` whom it is about is named at the foot of every page.
 */
export async function printPaper(
  {settings: {governmentName}, now, today},
  {title, employee, officeName = employee.officeName, blocks},
) {
  const subject = [title, employee?.employeeCode, employee?.fullName]
    .filter(Boolean)
    .join(' · ');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: null,
    lang: 'en-IN',
    pdfVersion: '1.5',
    bufferPages: true,
    info: {
      Title: subject,
      Author: governmentName,
      Creator: 'Sevabahi',
      CreationDate: now,
    },
  });
  for (const [name, font] of Object.entries(FONTS)) {
    pdf.registerFont(name, font);
  }
  const pages = new Pages(pdf, `${governmentName} · ${officeName}`);
  await setLetterhead(pages, {governmentName, officeName, title});
  for (const block of blocks.flat(Infinity).filter(Boolean)) {
    await block(pages);
  }
  setFooters(pages, subject, today);
  pdf.end();
  return buffer(pdf);
}
