import type { WordClass } from '../wordClass';
import { getRegularForms } from './paradigms';
import type { PhrasePattern } from './phrasePattern';

const MAX_WORDS_BEFORE_PREFIX = 10;
const SEPARABLE_VERB =
  /^(zurück|zusammen|weiter|heraus|statt|fern|fest|fort|nach|teil|auf|aus|bei|ein|her|hin|los|mit|vor|weg|ab|an|um|zu)(.{3,}n)$/;
const INSEPARABLE_PREFIX = /^(be|emp|ent|er|ge|miss|über|unter|ver|wider|zer)/;
const UMLAUTS: Record<string, string> = { a: 'ä', o: 'ö', u: 'ü', au: 'äu' };

// Model-written: infinitive, third person present, past and participle of the common strong verbs.
const strongVerbTable = `beginnen beginnt begann begonnen, bieten bietet bot geboten, binden bindet band gebunden,
  bitten bittet bat gebeten, bleiben bleibt blieb geblieben, brechen bricht brach gebrochen,
  bringen bringt brachte gebracht, denken denkt dachte gedacht, dürfen darf durfte gedurft,
  empfehlen empfiehlt empfahl empfohlen, essen isst aß gegessen, fahren fährt fuhr gefahren,
  fallen fällt fiel gefallen, fangen fängt fing gefangen, finden findet fand gefunden,
  fliegen fliegt flog geflogen, geben gibt gab gegeben, gehen geht ging gegangen, gelten gilt galt gegolten,
  gewinnen gewinnt gewann gewonnen, greifen greift griff gegriffen, haben hat hatte gehabt,
  halten hält hielt gehalten, heben hebt hob gehoben, heißen heißt hieß geheißen, helfen hilft half geholfen,
  kennen kennt kannte gekannt, kommen kommt kam gekommen, können kann konnte gekonnt, laden lädt lud geladen,
  lassen lässt ließ gelassen, laufen läuft lief gelaufen, lesen liest las gelesen, liegen liegt lag gelegen,
  mögen mag mochte gemocht, müssen muss musste gemusst, nehmen nimmt nahm genommen, nennen nennt nannte genannt,
  raten rät riet geraten, rufen ruft rief gerufen, scheiden scheidet schied geschieden,
  scheinen scheint schien geschienen, schlafen schläft schlief geschlafen, schlagen schlägt schlug geschlagen,
  schließen schließt schloss geschlossen, schneiden schneidet schnitt geschnitten,
  schreiben schreibt schrieb geschrieben, schwimmen schwimmt schwamm geschwommen, sehen sieht sah gesehen,
  sein ist war gewesen, singen singt sang gesungen, sitzen sitzt saß gesessen, sprechen spricht sprach gesprochen,
  stehen steht stand gestanden, steigen steigt stieg gestiegen, sterben stirbt starb gestorben,
  tragen trägt trug getragen, treffen trifft traf getroffen, treten tritt trat getreten,
  trinken trinkt trank getrunken, tun tut tat getan, vergessen vergisst vergaß vergessen,
  verlieren verliert verlor verloren, wachsen wächst wuchs gewachsen, waschen wäscht wusch gewaschen,
  werden wird wurde geworden, werfen wirft warf geworfen, wissen weiß wusste gewusst, wollen will wollte gewollt,
  ziehen zieht zog gezogen`;

const strongVerbs = new Map(
  strongVerbTable.split(/,\s+/).map((row) => {
    const [infinitive = '', present = '', past = '', participle = ''] = row.split(' ');
    return [infinitive, { present, past, participle }];
  }),
);

function getStrongVerbForms(word: string): string[] {
  const prefix = strongVerbs.has(word) ? '' : (INSEPARABLE_PREFIX.exec(word)?.[0] ?? '');
  const verb = strongVerbs.get(word.slice(prefix.length));
  if (!verb) return [];
  const { present, past, participle } = verb;
  return [
    present,
    present.replace(/t?$/, 'st'),
    past,
    `${past}st`,
    past.replace(/e?$/, 'en'),
    prefix ? participle.replace(/^ge/, '') : participle,
  ].map((form) => prefix + form);
}

/** German and Dutch put ge- before a form that ends like a participle. */
function addParticiples(word: string, forms: string[]): string[] {
  if (!word.endsWith('n')) return forms;
  return [...forms, ...[word, ...forms.filter((form) => /[dt]$/.test(form))].map((form) => `ge${form}`)];
}

export function getGermanForms(word: string, wordClasses: WordClass[]): string[] {
  const umlauted = word.replace(/(au|[aou])(?=[^aeiou]*(e[lnr])?$)/, (vowel) => UMLAUTS[vowel] ?? vowel);
  // An umlaut turns one infinitive into another: "zahlen" and "zählen".
  const hasUmlautForms = !word.endsWith('en') || wordClasses.includes('noun');
  return [
    ...addParticiples(word, getRegularForms(word, 'de', wordClasses)),
    ...getStrongVerbForms(word),
    ...(hasUmlautForms ? [umlauted, ...getRegularForms(umlauted, 'de', wordClasses)] : []),
  ];
}

export function getDutchForms(word: string, wordClasses: WordClass[]): string[] {
  // Before a vowel, "kat" becomes "katt", "boom" becomes "bom" and "huis" becomes "huiz".
  const openStem = word.replace(/([aeou])\1(?=[^aeiou]$)/, '$1');
  const stems = [word + word.slice(-1), openStem, openStem.replace(/s$/, 'z').replace(/f$/, 'v')];
  return [
    ...addParticiples(word, getRegularForms(word, 'nl', wordClasses)),
    ...stems.flatMap((stem) => [`${stem}e`, `${stem}en`]),
  ];
}

/** Matches "steht … auf", "aufgestanden" and "aufzustehen" for the German verb "aufstehen". */
export function getSeparableVerbPatterns(word: string): PhrasePattern[] {
  const [, prefix, verb] = SEPARABLE_VERB.exec(word) ?? [];
  if (!prefix || !verb) return [];
  const forms = [verb, ...getGermanForms(verb, ['verb'])];
  return [
    [{ forms: [...forms, `zu${verb}`].map((form) => prefix + form), maxWordsBefore: 0 }],
    [
      { forms, maxWordsBefore: 0 },
      { forms: [prefix], maxWordsBefore: MAX_WORDS_BEFORE_PREFIX },
    ],
  ];
}
