/** Puts one of the sheet's phrases, {key, values}, into the reader's language. */
export function say(t, {key, values}) {
  const [group, name] = key.split('.');
  return t(`pensionSheet.${group}.${name}`, {replace: values});
}
