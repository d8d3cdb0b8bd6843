/** A browser delivers shared text in the URL instead. */
export function takeSharedText(): string {
  return '';
}
