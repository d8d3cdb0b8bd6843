import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findOccurrences } from './findOccurrences';

function findTexts(language: string, term: string, text: string, pos: string[] = []) {
  return findOccurrences(text, { term, pos }, language).map((spans) =>
    spans.map(({ start, end }) => text.slice(start, end)).join('…'),
  );
}

describe('inflected forms', () => {
  test.each([
    ['en', 'cat', 'Cats purr.', 'Cats'],
    ['en', 'study', 'She studied all night.', 'studied'],
    ['en', 'stop', 'It keeps stopping.', 'stopping'],
    ['en', 'travel', 'We travelled far.', 'travelled'],
    ['en', 'die', 'The fire is dying.', 'dying'],
    ['en', 'panic', 'He panicked.', 'panicked'],
    ['en', 'go', 'They went home.', 'went'],
    ['en', 'to seek', 'He sought help.', 'sought'],
    ['en', 'knife', 'Sharpen the knives.', 'knives'],
    ['en', 'criterion', 'The criteria are strict.', 'criteria'],
    ['en', 'tooth', 'Brush your teeth.', 'teeth'],
    ['en', 'give up', 'She gave up smoking.', 'gave up'],
    ['en', 'turn off', 'He turned the old radio off.', 'turned…off'],
    ['en', "make up one's mind", 'She made up her mind.', 'made up…mind'],
    ['en', 'take sth for granted', 'We took it for granted.', 'took…for granted'],
    ['en', 'colo(u)r', 'Bright colours fade.', 'colours'],
    ['en', 'something', 'Say something.', 'something'],
    ['auto', 'run', 'Dogs ran.', 'ran'],
    ['de', 'das Haus, -er', 'Die Häuser sind alt.', 'Häuser'],
    ['de', 'machen', 'Was hast du gemacht?', 'gemacht'],
    ['de', 'verstehen', 'Ich habe es verstanden.', 'verstanden'],
    ['de', 'aufstehen', 'Er steht um sieben Uhr auf.', 'steht…auf'],
    ['de', 'anrufen', 'Sie hat mich angerufen.', 'angerufen'],
    ['nl', 'maken', 'Hij heeft het gemaakt.', 'gemaakt'],
    ['nl', 'het huis', 'De huizen zijn oud.', 'huizen'],
    ['sv', 'bil', 'Bilarna är nya.', 'Bilarna'],
    ['es', 'hablar', 'Ayer hablé con ella.', 'hablé'],
    ['es', 'poder', 'No puedo ir.', 'puedo'],
    ['es', 'la luz', 'Apaga las luces.', 'luces'],
    ['fr', 'finir', 'Nous finissons tôt.', 'finissons'],
    ['fr', 'acheter', "J'achète du pain.", 'achète'],
    ['fr', 'cheval', 'Les chevaux courent.', 'chevaux'],
    ['it', 'mangiare', 'Abbiamo mangiato bene.', 'mangiato'],
    ['pt', 'coração', 'Dois corações.', 'corações'],
    ['ru', 'кни́га', 'Я читаю книгу.', 'книгу'],
    ['ru', 'говорить', 'Они говорят тихо.', 'говорят'],
    ['pl', 'pracować', 'Ona pracuje w domu.', 'pracuje'],
    ['tr', 'gelmek', 'Dün geldi.', 'geldi'],
    ['ja', '食べる', '寿司を食べました。', '食べました'],
    ['ja', '飲む', '薬を飲んでください。', '飲んで'],
    ['ja', '行く', '学校に行かなかった。', '行かなかった'],
    ['ja', '高い', '値段が高かった。', '高かった'],
    ['ja', '勉強する', '毎日勉強しています。', '勉強して'],
    ['ja', 'ある', '机の上に本があります。', 'あります'],
    ['ko', '먹다', '밥을 먹었어요.', '먹었어요'],
    ['ko', '가다', '학교에 갑니다.', '갑니다'],
    ['ko', '춥다', '오늘은 추워요.', '추워요'],
    ['ko', '듣다', '음악을 들었습니다.', '들었습니다'],
    ['ko', '모르다', '저는 몰라요.', '몰라요'],
    ['ko', '살다', '서울에 삽니다.', '삽니다'],
    ['ko', '공부하다', '어제 공부했어요.', '공부했어요'],
    ['ko', '학교', '학교에서 만나요.', '학교'],
    ['zh-Hans', '学习', '我喜欢学习中文。', '学习'],
    ['zh-Hans', '睡觉', '他睡了一觉。', '睡…觉'],
    ['zh-Hans', '虽然…但是…', '虽然很累，但是很开心。', '虽然…但是'],
    ['th', 'แมว', 'ฉันรักแมวมาก', 'แมว'],
    ['ar', 'كِتَاب', 'هذا كتاب جديد', 'كتاب'],
  ])('%s: finds %s in "%s"', (language, term, text, expected) => {
    expect(findTexts(language, term, text)).toEqual([expected]);
  });

  test('finds the comparative of an adjective', () => {
    expect(findTexts('en', 'big', 'A bigger box.', ['adj.'])).toEqual(['bigger']);
  });
});

describe('other words', () => {
  test.each([
    ['en', 'cat', 'Pick a category.'],
    ['en', 'car', 'Nobody cared.'],
    ['en', 'hop', 'We hoped so.'],
    ['en', 'corn', 'On the corner.'],
    ['en', 'see', 'Plant a seed.'],
    ['en', 'be', 'Go to bed.'],
    ['en', 'win', "I won't."],
    ['en', 'give up', 'Give it. Up we go.'],
    ['de', 'zahlen', 'Wir zählen bis zehn.'],
    ['es', 'casa', 'Es un caso raro.'],
    ['fr', 'chat', 'Un château.'],
    ['ru', 'кот', 'Который час?'],
    ['ja', '本', '日本に行きます。'],
    ['ja', 'パン', 'パンダが好きです。'],
    ['ja', '食べる', '食べ物が多い。'],
    ['ja', 'はな', 'ゆっくりはなします。'],
    ['ko', '가다', '가방이 커요.'],
    ['ko', '물', '선물과 물건.'],
  ])('%s: does not find %s in "%s"', (language, term, text) => {
    expect(findTexts(language, term, text)).toEqual([]);
  });
});

test('pairs a particle with the nearest form of its verb', () => {
  expect(findTexts('en', 'give up', 'They give and gave up.')).toEqual(['gave up']);
});

test('returns ordered, non-empty spans for any term and text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab up(…)[*\\./~-る食本가다ー\n') });
  const language = fc.constantFrom('en', 'de', 'ja', 'ko', 'zh-Hans', 'auto');
  const property = fc.property(text, text, language, (term, sentence, tag) => {
    const spans = findOccurrences(sentence + term, { term, pos: [] }, tag).flat();
    return spans.every(({ start, end }, index) => start < end && start >= (spans[index - 1]?.end ?? 0));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
