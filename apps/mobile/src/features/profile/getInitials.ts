/** Returns the first character of the first and of the last word of `displayName`. */
export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ''].map((word) => Array.from(word)[0] ?? '').join('');
}
