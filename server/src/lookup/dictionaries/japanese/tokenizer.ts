import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import { createLazyLoader, resolvePackageFile } from '../loading';

/** The process shares one tokenizer, because each instance holds about 300 MB. */
export const loadJapaneseTokenizer = createLazyLoader(() => {
  const dicPath = join(dirname(resolvePackageFile('kuromoji/package.json')), 'dict');
  const builder = kuromoji.builder({ dicPath });
  return promisify(builder.build.bind(builder))();
});
