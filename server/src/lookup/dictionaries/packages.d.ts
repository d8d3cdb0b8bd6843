declare module 'wink-lexicon/src/wn-*-exceptions.js' {
  /** Maps each irregular form to its lemma. Has no prototype. */
  const exceptions: Record<string, string>;
  export default exceptions;
}
