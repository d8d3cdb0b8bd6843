/** Yields the lines of `text` lazily, so that an oversized file is never split as a whole. */
export function* iterateLines(text: string): Generator<string> {
  for (let start = 0; start < text.length;) {
    const index = text.indexOf('\n', start);
    const end = index === -1 ? text.length : index;
    yield text.slice(start, end);
    start = end + 1;
  }
}
