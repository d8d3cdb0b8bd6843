/** Model-written everyday senses that WordNet lacks. WordNet's own senses of a headword follow them. */
export const contentWords = `
like | verb | enjoy something or find it pleasant | I like swimming.
like | preposition | similar to, or such as | She looks like her mother.
mine | pronoun | the one or ones belonging to me | That bag is mine.
`;
