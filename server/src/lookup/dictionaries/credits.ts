import type { Credit } from '@flashcard/core/model/lookup';

export const bundledCredits = {
  wordnet: {
    name: 'WordNet 3.1 (Princeton University)',
    license: 'WordNet License',
    url: 'https://wordnet.princeton.edu',
  },
  supplement: { name: 'Everyday English supplement (model-written)', license: '', url: '' },
  cmu: {
    name: 'CMU Pronouncing Dictionary',
    license: 'BSD-2-Clause',
    url: 'https://github.com/cmusphinx/cmudict',
  },
  subtlex: {
    name: 'SUBTLEX-US (Brysbaert and New)',
    license: 'Freely available with credit',
    url: 'https://www.ugent.be/pp/experimentele-psychologie/en/research/documents/subtlexus',
  },
  scowl: { name: 'SCOWL (Kevin Atkinson)', license: 'SCOWL License', url: 'http://wordlist.aspell.net' },
  cedict: {
    name: 'CC-CEDICT',
    license: 'CC BY-SA 4.0',
    url: 'https://www.mdbg.net/chinese/dictionary?page=cc-cedict',
  },
  jieba: { name: 'jieba word frequencies', license: 'MIT', url: 'https://github.com/fxsjy/jieba' },
} satisfies Record<string, Credit>;
