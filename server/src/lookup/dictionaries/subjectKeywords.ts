/** Model-written. Each row has the names of a subject field, then words typical of its definitions. */
export const subjectKeywords: readonly [names: string, keywords: string][] = [
  [
    'medicine medical nursing health healthcare clinical anatomy pathology physiology pharmacy pharmacology surgery dentistry psychiatry',
    'disease patient body blood tissue organ infection symptom drug wound injury tumor brain bone muscle skin illness pain doctor intestine organism',
  ],
  [
    'law legal jurisprudence',
    'court judge jury lawyer trial crime defendant plaintiff contract statute judicial accuse offense',
  ],
  [
    'business finance financial economics economy accounting banking commerce marketing investing',
    'money payment price market company corporation capital debt loan profit tax stock asset goods sell buy cost income',
  ],
  [
    'computing computer software programming technology it internet informatics',
    'data program memory digital electronic network disk instruction',
  ],
  [
    'mathematics math maths geometry algebra statistics',
    'mathematical number quantity equation function variable angle',
  ],
  ['physics', 'energy force particle wave mass electric magnetic velocity radiation'],
  ['chemistry chemical', 'compound acid molecule atom substance reaction element mixture ion'],
  ['biology botany zoology genetics ecology', 'organism cell species plant animal gene tissue'],
  [
    'engineering mechanics electronics electricity construction',
    'machine device engine mechanical circuit electrical metal force',
  ],
  ['music musical', 'note tone melody instrument pitch song composition'],
  ['sport sports football soccer baseball basketball tennis golf', 'game player ball team score race'],
  ['military army navy', 'soldier troops war weapon enemy attack'],
  ['cooking cookery food culinary', 'cook meat dish flavor bake sauce heat eat'],
  ['politics political government', 'state election vote legislature power nation'],
  ['linguistics grammar', 'word verb sentence language speech grammatical'],
  ['aviation aeronautics', 'aircraft airplane flight pilot'],
  ['nautical maritime sailing shipping', 'ship boat sail vessel sea'],
  ['religion religious theology', 'church god worship sacred'],
];

const subjectNames = new Set(subjectKeywords.flatMap(([names]) => names.split(' ')));

export function isSubjectName(word: string): boolean {
  return subjectNames.has(word);
}
