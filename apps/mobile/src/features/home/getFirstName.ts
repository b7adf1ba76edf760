/** Returns the whole name when its first word is an initial, a title or a surname before a comma. */
export function getFirstName(displayName: string): string {
  const [firstWord = ''] = displayName.split(' ');
  return /[.,]$/.test(firstWord) ? displayName : firstWord;
}
