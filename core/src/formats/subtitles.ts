const CUE_TIMING = /^[\d:]{4,9}[.,]\d{1,3} --> \d/m;
const ASS_DIALOGUE = /^Dialogue:(?:[^,\n]*,){9}(.*)$/gm;
const ASS_OVERRIDE = /\{[^{}]*\}/g;
const RUBY_ANNOTATION = /<rt>[^<]*<\/rt>/g;
const MARKUP_TAG = /<[^<>]*>/g;
const SOUND_DESCRIPTION = /\[[^[\]]*\]|\([^()]*\)|（[^（）]*）|♪/g;
const SPEAKER_PREFIX = /^(?:- ?)?(?:\p{Lu}[\p{Lu} .]{1,20}: )?/gmu;
const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&nbsp;': ' ' };

/** SubRip and WebVTT: blocks of an optional identifier, a timing line and the text. */
function listTimedCues(text: string): string[] {
  return text.split(/\n[ \t]*\n/).flatMap((block) => {
    const lines = block.split('\n');
    const timingIndex = lines.findIndex((line) => CUE_TIMING.test(line));
    return timingIndex === -1 ? [] : [lines.slice(timingIndex + 1).join('\n')];
  });
}

function listAssCues(text: string): string[] {
  return Array.from(text.matchAll(ASS_DIALOGUE), ([, cue = '']) => cue.replace(/\\[Nnh]/g, '\n'));
}

function cleanCue(cue: string): string {
  return cue
    .replace(ASS_OVERRIDE, '')
    .replace(RUBY_ANNOTATION, '')
    .replace(MARKUP_TAG, '')
    .replace(SOUND_DESCRIPTION, '')
    .replace(SPEAKER_PREFIX, '')
    .replace(/&(?:amp|lt|gt|nbsp|lrm|rlm);/g, (entity) => ENTITIES[entity] ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The dialogue of SubRip, WebVTT or ASS subtitles, one cue per line. Other text is returned unchanged. */
export function extractSubtitleText(text: string): string {
  const normalized = text.replace(/\r\n?/g, '\n');
  const cues = CUE_TIMING.test(normalized) ? listTimedCues(normalized) : listAssCues(normalized);
  if (cues.length === 0) return text;
  return cues
    .map(cleanCue)
    .filter((cue, index, cleanedCues) => cue !== '' && cue !== cleanedCues[index - 1])
    .join('\n');
}
