const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const GROUPS = [
  [10_000_000, 'crore'],
  [100_000, 'lakh'],
  [1000, 'thousand'],
  [100, 'hundred'],
];

function inWords(number) {
  if (number < 20) {
    return ONES[number];
  }
  const [size = 10, name] = GROUPS.find(([least]) => number >= least) ?? [];
  const [count, rest] = [Math.floor(number / size), number % size];
  const head = name ? `${inWords(count)} ${name}` : TENS[count - 2];
  return rest ? head + (name ? ' ' : '-') + inWords(rest) : head;
}

/** "Rupees one lakh twenty-three thousand only" */
export const rupeesInWords = amount => `Rupees ${inWords(amount)} only`;
