import {readFileSync} from 'node:fs';

// Poppins has Latin, Devanagari and the rupee sign.
const readFont = weight =>
  readFileSync(
    new URL(`../../assets/fonts/Poppins-${weight}.ttf`, import.meta.url),
  );

export const FONTS = {regular: readFont('Regular'), bold: readFont('SemiBold')};

/** A4, in points. */
export const PAGE = {left: 48, width: 499, top: 40, bottom: 784, footer: 796};

// Dark on pale throughout, so that a photocopy stays readable.
export const INKS = {
  text: '#1B1B1B',
  muted: '#555555',
  heading: '#003149',
  rule: '#B9BEC6',
  band: '#EBF3FA',
};

const style = (font, size, ink = 'text') => ({
  font,
  size,
  color: INKS[ink],
  leading: size * 1.5,
});

export const STYLES = {
  government: style('bold', 15, 'heading'),
  office: style('regular', 10.5),
  title: style('bold', 13),
  heading: style('bold', 11, 'heading'),
  body: style('regular', 10),
  strong: style('bold', 10),
  label: style('regular', 9, 'muted'),
  cell: style('regular', 9),
  strongCell: style('bold', 9),
  margin: style('regular', 8, 'muted'),
};
