/** The first letters of the first two words of `name`: "ST" for "Sharma Tea House". */
export function getInitials(name: string): string {
  return name
    .split(/[\s._-]+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
