import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { FormatError } from '../formatError';

/** `encoding` is a WHATWG label, which a byte-order mark overrides. Throws rather than garble the text. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes);
    if (text.includes('\0')) throw new Error('The decoded text contains NUL');
    return text;
  } catch (cause) {
    throw new FormatError('wrongEncoding', `The bytes are not ${encoding} text`, { cause });
  }
}
