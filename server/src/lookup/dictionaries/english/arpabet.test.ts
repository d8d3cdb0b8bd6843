import { expect, test } from 'vitest';
import { convertArpabetToIpa } from './arpabet';

test.each([
  ['a monosyllable has no stress mark', 'S T R EH1 NG K TH', 'strɛŋkθ'],
  ['the mark precedes a whole onset', 'IH0 K S P L EY1 N', 'ɪkˈspleɪn'],
  ['the mark splits a cluster that is no onset', 'AE0 TH L EH1 T IH0 K', 'æθˈlɛtɪk'],
  ['the r of ER can start a syllable', 'ER0 AY1 V', 'əˈraɪv'],
  ['a secondary stress is marked', 'AH2 N D ER0 S T AE1 N D', 'ˌʌndərˈstænd'],
  ['only the last of two primary stresses stays primary', 'EH1 N JH AH0 N IH1 R', 'ˌɛndʒəˈnɪr'],
])('%s', (_, arpabet, expected) => {
  expect(convertArpabetToIpa(arpabet)).toBe(expected);
});
