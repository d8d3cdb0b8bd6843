import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../app/src/platform/files';
import { createWorkbook } from '../support/workbook';
import { pressButton, renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: () => [],
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
// Jest's CommonJS runtime has no dynamic import.
jest.mock('../../app/src/features/import/loadFileTools', () => ({
  loadFileTools: async () => jest.requireActual('../../app/src/features/import/fileTools'),
}));

// A phone has no Buffer. If the decoder library finds one, it takes Expo's TextDecoder for Node's.
beforeAll(() => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = Buffer;
});

function stubPickedFile(name, content) {
  const copy = new File(Paths.cache, randomUUID());
  copy.create();
  copy.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

test('a cancelled picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test.each([
  [1, 3, [11, 12]],
  [2, 99, [12, 13]],
  [50, 99, []],
])('the range %i to %i of a picked file is %j', async (start, end, expectedBytes) => {
  stubPickedFile('words.csv', Uint8Array.of(10, 11, 12, 13));
  const file = await files.pickFile();
  expect([...(await file.readRange(start, end))]).toEqual(expectedBytes);
});

test("picking a file deletes the picker's previous copy", async () => {
  const firstCopy = stubPickedFile('first.csv', 'a');
  await files.pickFile();
  stubPickedFile('second.csv', 'b');
  await files.pickFile();
  expect(firstCopy.exists).toBe(false);
});

test('a saved file is shared under its name, also when the name was used before', async () => {
  await files.saveFile({ name: 'GRE.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2) });
  await files.saveFile({ name: 'GRE.csv', mimeType: 'text/csv', bytes: Uint8Array.of(3) });
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  const file = new File(uri);
  expect([file.name, mimeType, [...(await file.bytes())]]).toEqual(['GRE.csv', 'text/csv', [3]]);
});

test.each([
  ['Shift_JIS', [0x94, 0x4c]],
  ['UTF-16LE', [0x2b, 0x73]],
])("%s is decoded although Expo's TextDecoder knows only UTF-8", (encoding, bytes) => {
  const { decodeText } = jest.requireActual('../../core/src/formats/text/decodeText');
  expect(decodeText(Uint8Array.from(bytes), encoding)).toBe('猫');
});

test('a picked workbook is previewed and imported', async () => {
  stubPickedFile('words.xlsx', createWorkbook({ Words: [['perro', 'dog']] }));
  await renderApp();
  await pressButton(/^Import/);
  await pressButton('Choose a file');
  await pressButton('Import 1 row');
  await pressButton('Open wordbook');
  expect(await screen.findByRole('button', { name: /^perro/ })).toBeOnTheScreen();
});
