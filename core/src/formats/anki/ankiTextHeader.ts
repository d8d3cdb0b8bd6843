import { iterateLines } from '../text/lines';

const SETTING_LINE =
  /^#\s*(separator|html|tags|columns|notetype|deck|(?:guid|notetype|deck|tags) column|if matches|match scope)\s*:(.*)$/i;
const separatorsByName = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

export interface AnkiHeader {
  /** Raw values by lower-case key. */
  settings: Map<string, string>;
  separator: string | undefined;
}

/** A first line `tags:` is the older spelling of `#tags:`. */
export function upgradeLegacyHeader(text: string): string {
  return text.startsWith('tags:') ? `#${text}` : text;
}

/** Removes the separators with which a spreadsheet pads a header line. */
export function removePadding(value = ''): string {
  return value.replace(/[\t,;]+$/, '').trim();
}

function parseSeparator(value = ''): string | undefined {
  const namedSeparator = separatorsByName.get(/[a-z]+/.exec(value.toLowerCase())?.[0] ?? '');
  return namedSeparator ?? [...separatorsByName.values()].find((separator) => value.startsWith(separator));
}

/** Reads the settings in the unbroken run of `#` lines at the start of `text`. */
export function parseAnkiHeader(text: string): AnkiHeader {
  const settings = new Map<string, string>();
  for (const line of iterateLines(upgradeLegacyHeader(text).trimStart())) {
    if (!line.startsWith('#')) break;
    const [, key, value = ''] = SETTING_LINE.exec(line) ?? [];
    if (key) settings.set(key.toLowerCase(), value);
  }
  return { settings, separator: parseSeparator(settings.get('separator')) };
}
