import { Parser } from 'htmlparser2';
import type { ZipEntry } from '../archive/zipDirectory';
import { streamZipText } from '../archive/zipEntry';

const ESCAPED_CHARACTER = /_x([0-9a-f]{4})_/gi;

export type Attributes = Record<string, string | undefined>;

interface XmlVisitor {
  onOpen?(name: string, attributes: Attributes): void;
  /** Called at the end of a cell or shared string, with its value or its joined rich-text runs. */
  onValue?(value: string): void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function unescapeValue(value: string): string {
  return value
    .replace(ESCAPED_CHARACTER, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\r\n?/g, '\n');
}

/** Streams one XML part of a workbook through `visitor`. Names lose their namespace prefix. */
export async function visitXmlPart(
  entry: ZipEntry,
  visitor: XmlVisitor,
  signal?: AbortSignal,
): Promise<void> {
  let value = '';
  let isInValue = false;
  // Japanese Excel stores what was typed to produce the text, as phonetic runs.
  let isInPhoneticRun = false;
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = removePrefix(qualifiedName);
        if (name === 'v' || name === 't') isInValue = !isInPhoneticRun;
        else if (name === 'rPh') isInPhoneticRun = true;
        else visitor.onOpen?.(name, attributes);
      },
      ontext(text) {
        if (isInValue) value += text;
      },
      onclosetag(qualifiedName) {
        const name = removePrefix(qualifiedName);
        isInValue = false;
        if (name === 'rPh') isInPhoneticRun = false;
        if (name !== 'c' && name !== 'si') return;
        visitor.onValue?.(unescapeValue(value));
        value = '';
      },
    },
    { xmlMode: true },
  );
  await streamZipText(entry, (text) => parser.write(text), signal);
  parser.end();
}

export async function listElements(entry: ZipEntry, elementName: string): Promise<Attributes[]> {
  const elements: Attributes[] = [];
  await visitXmlPart(entry, {
    onOpen(name, attributes) {
      if (name === elementName) elements.push(attributes);
    },
  });
  return elements;
}
