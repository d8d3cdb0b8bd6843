const NEWLINE = 0x0a;

export function readLine(bytes: Buffer, offset: number): string {
  return bytes.toString('latin1', offset, bytes.indexOf(NEWLINE, offset));
}

/** Binary search of ASCII text whose newline-terminated lines are in byte order. */
export function findLinesByPrefix(bytes: Buffer, prefix: string): string[] {
  let low = 0;
  let high = bytes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const lineStart = middle === 0 ? 0 : bytes.lastIndexOf(NEWLINE, middle - 1) + 1;
    const line = readLine(bytes, lineStart);
    if (line < prefix) low = lineStart + line.length + 1;
    else high = lineStart;
  }
  const lines: string[] = [];
  while (low < bytes.length) {
    const line = readLine(bytes, low);
    if (!line.startsWith(prefix)) break;
    lines.push(line);
    low += line.length + 1;
  }
  return lines;
}
