import type { WordClass } from '../wordClass';

/** Each text is a space-separated list, in which `-` is the empty ending. */
type Paradigm = [headwordEndings: string, inflectedEndings: string, wordClass?: WordClass];

const danoNorwegian: Paradigm[] = [
  ['-', 'e en et er ene erne ens ets s t a ere est este'],
  ['e', '- en et er ene erne ede te t de es ende a'],
];

const czechoslovak: Paradigm[] = [
  ['ovat ovať', 'uji uju ujem uješ uje ujeme ujete ují ujú oval ovala ovalo ovali'],
  ['at ať', 'ám áš á áme áte ají ajú al ala alo ali aly ej'],
  ['it ět et iť ieť', 'ím íš í íme íte ia il ila ilo ili ěl ěla ěli el ela eli'],
  ['ý í', 'á é í ou ú ého ému ém ým ých ými ího ím ích'],
  ['a o e', '- a y u e ě i í ou em om ám ách ami'],
  ['-', 'a u e ě y i em om ů ov ům ech ích och ovi ové'],
];

/** The common regular endings of each language, model-written. */
export const paradigmTable: Record<string, Paradigm[]> = {
  ca: [
    ['ar', 'o es a em eu en at ada ats ades ant ava aven arà aré i', 'verb'],
    ['ir re er', '- o s im em iu eu en it ida ut uda int ent ia ien eix eixo eixen', 'verb'],
    ['a', 'es'],
    ['-', 's os a es'],
  ],
  cs: czechoslovak,
  da: danoNorwegian,
  de: [
    ['en', 'e st t est et te test ten tet ete etest eten etet end ende enden', 'verb'],
    ['ln', 'le lst lt lte lten lnd', 'verb'],
    ['rn', 're rst rt rte rten rnd', 'verb'],
    ['e', 'en er es em'],
    ['in', 'innen'],
    ['is us', 'isse issen usse ussen'],
    ['um a', 'en'],
    ['-', 'e en n er ern es s em'],
    ['-', 'ere eren erer eres ste sten ster stes este esten', 'adjective'],
  ],
  el: [
    ['ω', 'εις ει ουμε ετε ουν οντας'],
    ['ώ άω', 'ώ άς ά άει άμε άτε ούν είς εί ούμε είτε'],
    ['ος ο', 'ο ου οι ους ων α η ες'],
    ['ός ό', 'ό ού οί ούς ών ά ή ές'],
    ['α η ας ης', 'α η ας ης ες εις'],
    ['ι ί', 'ια ιά ιού ιών'],
  ],
  es: [
    [
      'ar arse',
      'ar o as a amos áis an é aste ó aron aba abas ábamos aban aré arás ará aremos arán aría arían e es emos en ara ado ada ados adas ando arse arme arte arlo arla arle',
      'verb',
    ],
    [
      'er ir erse irse',
      'er ir o es e emos imos éis ís en í iste ió ieron yó yeron ía ías íamos ían eré erá erán iré irá irán ería iría a as amos an iera ido ida idos idas ído iendo yendo erse irse erlo irlo',
      'verb',
    ],
    ['cer cir', 'zco zca zcan', 'verb'],
    ['o', 'a as', 'adjective'],
    ['ón', 'ones'],
    ['z', 'ces'],
    ['-', 's es'],
  ],
  fi: [
    ['a ä da dä', 'n t mme tte vat vät u o y ö i in it imme ivat ivät nut nyt', 'verb'],
    ['nen', 'sen set sta stä sia siä sessa sessä'],
    ['-', 'n t a ä ta tä ssa ssä sta stä lla llä lta ltä lle na nä ksi an än on en ni si'],
  ],
  fr: [
    [
      'er',
      'e es ons eons ez ent é ée és ées ais ait eait ions iez aient ai a èrent erai eras era erons erez eront erais erait ant',
      'verb',
    ],
    [
      'ir',
      'is it issons issez issent issait issant i ie ies irai ira iront irait ons ez ent ait ant u ue',
      'verb',
    ],
    ['tir mir vir', 's t', 'verb'],
    ['re', '- s t ons ez ent u ue us ues ais ait aient rai ra ront rait ant sons sez sent sait', 'verb'],
    ['al ail', 'aux'],
    ['eux eur', 'euse euses'],
    ['if', 'ive ives'],
    ['er', 'ère ères', 'adjective'],
    ['-', 'e es le les ne nes', 'adjective'],
    ['-', 's x'],
  ],
  hu: [
    ['ik -', 'ok ek ök sz unk ünk tok tek nak nek om em tam tem ott ett ött ni'],
    ['-', 'k ak t at ot et öt ban ben ba be ból ből ra re on en ön hoz hez val vel ja je'],
    ['a', 'át ák ában ába ára án ával ája'],
    ['e', 'ét ék ében ébe ére én ével éje'],
  ],
  it: [
    [
      'are arsi',
      'are o i hi a iamo hiamo ate ano ato ata ati ando avo avi ava avamo avano erò erà eremo eranno erei erebbe ò arono ino',
      'verb',
    ],
    ['iare', 'i iamo erò erà', 'verb'],
    [
      'ere ire ersi irsi',
      'ere ire o i e iamo ete ite ono isco isci isce iscono uto uta uti ito ita iti endo evo eva evano ivo iva ivano erò erà irò irà a ano',
      'verb',
    ],
    ['o', 'a e he', 'adjective'],
    ['o', 'i hi'],
    ['io e', 'i'],
    ['a', 'e he'],
  ],
  nb: danoNorwegian,
  nl: [
    ['en', '- t te ten de den d end', 'verb'],
    ['heid', 'heden'],
    ['-', 'e en s eren'],
    ['-', 'er ere st ste', 'adjective'],
  ],
  pl: [
    ['ować', 'uję ujesz uje ujemy ujecie ują'],
    ['ć', '- m sz my cie ją j ł ła ło li ły łem łam łeś łaś liśmy'],
    ['ić yć eć', 'ę ą ię ią'],
    ['y i', 'a e ą ego emu ej ym ych ymi iego iej ie im ich'],
    ['a o e', '- a y i ę ą e ie u em om ami ach'],
    ['-', 'a u owi em iem ie y i e ów om ami ach'],
  ],
  pt: [
    [
      'ar',
      'o as a amos am ei aste ou aram ava avam arei ará arão aria e em asse ado ada ados adas ando',
      'verb',
    ],
    [
      'er ir',
      'o es e emos imos em i eu iu eram iram ia iam erá irá a am ido ida idos idas endo indo',
      'verb',
    ],
    ['o', 'a as', 'adjective'],
    ['ão', 'ões ães'],
    ['el', 'éis'],
    ['l', 'is'],
    ['m', 'ns'],
    ['-', 's es'],
  ],
  ro: [
    ['a', '- ez ezi ează ă ăm ați at ând', 'verb'],
    ['i', 'esc ești ește im iți it ind', 'verb'],
    ['ă e', 'a ea e i ei ii ele ile elor ilor'],
    ['-', 'ul ului l i ii ilor uri urile ă e ele'],
  ],
  ru: [
    ['овать евать', 'ую уешь ует уем уете уют уй'],
    ['ть', 'ю ешь ет ем ете ют л ла ло ли й йте'],
    ['ить еть ать', 'у ю лю ишь ит им ите ат ят'],
    ['ться', 'юсь ешься ется емся етесь ются лся лась лось лись'],
    ['иться', 'усь юсь ишься ится имся итесь атся ятся'],
    ['ый ий ой', 'ая яя ое ее ые ие ого его ому ему ым им ом ем ой ей ую юю ых их ыми ими'],
    ['а', '- ы и е у ой ей ам ами ах'],
    ['о', '- а у е ом ам ами ах'],
    ['я ь й е', 'я и е ю й ей ем ём ев ью ям ями ях'],
    ['ок ец', 'ка ку ком ке ки ков ца цу цом це цы цов'],
    ['-', 'а у ом ем е ы и ов ей ам ами ах'],
  ],
  sk: czechoslovak,
  sv: [
    ['a', '- ar ade at as er de te t an or orna ande'],
    ['e', 'en et ar arna'],
    ['-', 'a t n r s en et ar er na arna erna are ast aste'],
  ],
  tr: [
    [
      'mak mek',
      '- ıyor iyor uyor üyor yor ıyorum iyorum uyorum üyorum yorum dı di du dü tı ti tu tü dım dim dum düm tım tim tum tüm ar er ır ir ur ür r acak ecek mış miş muş müş',
    ],
    [
      '-',
      'lar ler ları leri ı i u ü yı yi yu yü a e ya ye da de ta te dan den tan ten ın in un ün nın nin m ım im um üm sı si su sü',
    ],
  ],
  uk: [
    ['увати ювати', 'ую уєш ує уємо уєте ують юю юєш ює юємо юють'],
    ['ти', 'ю єш є ємо єте ють в ла ло ли й'],
    ['ити іти', 'у ю лю иш ить имо ите ять лять ать'],
    ['ий ій', 'а я е є і ого ому им ім ої ій у ою их ими'],
    ['а о', '- а и і у ою ом ам ами ах'],
    ['я ь е', 'я і ї ю ею ем ів ей ям ями ях'],
    ['-', 'а у ом ові і и ів ам ами ах'],
  ],
};
