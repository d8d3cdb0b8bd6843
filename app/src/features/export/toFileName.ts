/** Characters that a file system forbids, or that have a meaning in a file URI. */
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|#%[\]^]|^\./gu;

export function toFileName(title: string, extension: string): string {
  return `${title.replace(RESERVED_CHARACTERS, '_')}.${extension}`;
}
