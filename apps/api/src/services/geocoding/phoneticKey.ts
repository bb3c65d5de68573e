/** Spellings that sound alike in Brazilian Portuguese. The rules apply in order. */
const REPLACEMENTS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/s?ch|sh/g, 'x'],
  [/(?<![ln])h/g, ''],
  [/y/g, 'i'],
  [/w/g, 'v'],
  [/g(?=[ei])/g, 'j'],
  [/c(?=[ei]|ao$|oes$)|z/g, 's'],
  [/qu(?=[ei])|k/g, 'c'],
  [/m(?![aeioum])/g, 'n'],
  [/([a-z])\1/g, '$1'],
];

/** Returns one key for `word` and its homophones, such as "thereza" and "teresa". */
export function getPhoneticKey(word: string): string {
  return REPLACEMENTS.reduce((key, [pattern, sound]) => key.replace(pattern, sound), word);
}
