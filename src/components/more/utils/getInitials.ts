/** The first letters of the first two words of `name`: "ST" for "Sharma Tea House". */
export function getInitials(name: string): string {
  const letters = name
    .split(/[\s._-]+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  const [firstCharacter = ''] = name;
  return letters.slice(0, 2).join('').toUpperCase() || firstCharacter;
}
