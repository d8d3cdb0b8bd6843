const VARIANT_SEPARATOR = /[|｜]/;
const PARENTHESIS = /[（(]([^（()）]*)[）)]/g;
const TRAILING_PARENTHESIS = /(?<=.)[（(][^（()）]*[）)]$/;
const HOMOGRAPH_NUMBER = /(?<=\p{Script=Han})[\d¹²³]$/u;
const PLACEHOLDER = /^[…~～〜]|[…~～〜]$/g;

/**
 * Reduces a term cell of a published list to one headword: the first variant of `爸爸|爸`,
 * without the usage note of `第（第二）`, the homograph number of `称1` or the placeholder of `…极了`,
 * and with the optional part of `有（一）些`.
 */
export function parseTermNotation(cell: string): string {
  const [firstVariant = ''] = cell.split(VARIANT_SEPARATOR);
  return firstVariant
    .trim()
    .replace(TRAILING_PARENTHESIS, '')
    .replace(PARENTHESIS, '$1')
    .replace(HOMOGRAPH_NUMBER, '')
    .replace(PLACEHOLDER, '')
    .trim();
}

/** A reading follows the notation of its term, and may also list alternatives: `shéi/shuí`. */
export function parseReadingNotation(cell: string): string {
  return parseTermNotation(cell.replace(/^([^/]+)\/.*/, '$1'));
}
