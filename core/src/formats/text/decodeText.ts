import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { FormatError } from '../formatError';

/** `encoding` is a WHATWG label, which a byte-order mark overrides. Throws rather than garble the text. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes);
    if (/\0[^\0]\0/.test(text)) throw new Error('UTF-16 was decoded as single bytes');
    return text;
  } catch (cause) {
    throw new FormatError('wrongEncoding', `The bytes are not ${encoding} text`, { cause });
  }
}
