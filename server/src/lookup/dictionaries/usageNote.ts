import type { UsageFacts } from '@flashcard/core/model/lookup';

const frequencySentences = {
  veryCommon: 'A very common word.',
  common: 'A common word.',
  lessCommon: 'A less common word.',
  rare: 'Rare in everyday use.',
};

function formatList(label: string, items: string[]): string {
  return items.length > 0 ? `${label}: ${items.join(', ')}.` : '';
}

export function formatUsageNote(facts: UsageFacts): string {
  return [
    facts.frequency ? frequencySentences[facts.frequency] : '',
    formatList('Style', facts.registers),
    formatList('Field', facts.subjects),
    formatList('Region', facts.regions),
    formatList('How it is used', facts.patterns),
    formatList('A similar everyday word', facts.commonerWords),
    formatList('Word family', facts.wordFamily),
    formatList('Also written', facts.variants),
  ]
    .filter(Boolean)
    .join(' ');
}
