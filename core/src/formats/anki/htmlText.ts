import { Parser } from 'htmlparser2';

// Unicode's interlinear annotation characters delimit ruby: start, base, separator, reading, end.
export const RUBY_START = '\ufff9';
export const RUBY_SEPARATOR = '\ufffa';
export const RUBY_END = '\ufffb';

const BLOCK_TAGS = new Set('div p li ul ol dl dt dd tr table hr h1 h2 h3 h4 h5 h6 blockquote pre'.split(' '));
const HIDDEN_TAGS = new Set(['style', 'script', 'rp']);
const CELL_TAGS = new Set(['td', 'th']);
const NEEDS_PARSING = /[<&\n\t\u00a0]| {2}/;

/** Converts an HTML fragment to the lines that it displays. */
export function convertHtmlToText(html: string): string {
  if (!NEEDS_PARSING.test(html)) return html;
  const lines: string[] = [];
  let line = '';
  let hiddenDepth = 0;
  function endLine(): void {
    lines.push(line.replace(/ {2,}/g, ' ').trim());
    line = '';
  }
  function endBlock(): void {
    if (line.trim() !== '') endLine();
  }

  const parser = new Parser({
    onopentagname(name) {
      if (name === 'br') endLine();
      else if (name === 'ruby') line += RUBY_START;
      else if (name === 'rt') line += RUBY_SEPARATOR;
      else if (CELL_TAGS.has(name)) line += ' ';
      else if (BLOCK_TAGS.has(name)) endBlock();
      else if (HIDDEN_TAGS.has(name)) hiddenDepth++;
    },
    onclosetag(name) {
      // One ruby element may hold several pairs of base and reading.
      if (name === 'rt') line += RUBY_END + RUBY_START;
      else if (BLOCK_TAGS.has(name)) endBlock();
      else if (HIDDEN_TAGS.has(name)) hiddenDepth--;
    },
    ontext(text) {
      if (hiddenDepth === 0) line += text.replace(/[\n\r\t\u00a0]/g, ' ');
    },
  });
  parser.end(html);
  // A final line break marks a list of one item in this app's own exports.
  if (html.endsWith('<br>')) endLine();
  else endBlock();
  return lines.join('\n');
}

/** Brackets and braces are escaped too, so that text is never read as furigana, sound or cloze. */
export function convertTextToHtml(text: string): string {
  return text.replace(/[&<>[{]/g, (character) => `&#${character.charCodeAt(0)};`).replaceAll('\n', '<br>');
}
