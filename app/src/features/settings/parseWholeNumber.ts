/** Accepts the full-width digits of a CJK keyboard and the digits of an Arabic or Persian keypad. */
export function parseWholeNumber(text: string): number | null {
  // In both Arabic digit blocks, the last hexadecimal digit of the code point is the value.
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
