import { expect, test } from 'vitest';
import { extractSubtitleText } from './subtitles';

test('reads SubRip cues without their numbers, timings and markup', () => {
  const file =
    '1\r\n00:00:01,000 --> 00:00:03,500\r\n{\\an8}<i>The harbor was\r\ndeserted.</i>\r\n\r\n' +
    '2\r\n00:00:04,000 --> 00:00:05,000\r\n1984\r\n';
  expect(extractSubtitleText(file)).toBe('The harbor was deserted.\n1984');
});

test('reads WebVTT cues without the header, notes, identifiers and ruby', () => {
  const file = [
    'WEBVTT',
    'NOTE translated by a volunteer',
    'intro\n00:01.000 --> 00:03.000 align:start\n<v Ann>Salt &amp; pepper',
    '00:04.000 --> 00:05.000\n<ruby>港<rt>みなと</rt></ruby>です',
  ].join('\n\n');
  expect(extractSubtitleText(file)).toBe('Salt & pepper\n港です');
});

test('reads ASS dialogue, whose text may contain commas', () => {
  const file = [
    '[Events]',
    'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text',
    'Comment: 0,0:00:00.00,0:00:01.00,Default,,0,0,0,,check the timing',
    String.raw`Dialogue: 0,0:00:01.00,0:00:03.00,Default,Ann,0,0,0,,{\i1}Well,{\i0} we\Nwaited.`,
  ].join('\n');
  expect(extractSubtitleText(file)).toBe('Well, we waited.');
});

test('drops speaker labels and sound descriptions', () => {
  const file = '1\n00:00:01,000 --> 00:00:03,000\n- ANN: Who is there?\n- [door creaks] Nobody.';
  expect(extractSubtitleText(file)).toBe('Who is there? Nobody.');
});

test('leaves other text unchanged', () => {
  const text = 'Dialogue: a talk (between two) where a < b --> c.\r\n';
  expect(extractSubtitleText(text)).toBe(text);
});
