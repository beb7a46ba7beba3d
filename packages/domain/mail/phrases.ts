// What mail clients and people write around a report. Callers pass short lines only, in lower case.

const anyOf = (...patterns: string[]): string => `(?:${patterns.join("|")})`;

const INTRODUCTION_START = /^(?:on|am|le|el|op|em|il|den|w dniu|dne) /;
const WROTE = anyOf(
  "wrote",
  "schrieb",
  "a écrit",
  "escribió",
  "schreef",
  "escreveu",
  "ha scritto",
  "skrev",
  "napi?sa[lł]",
);
const VERB = new RegExp(` ${WROTE}`);
/** Yahoo on Android goes on with the history in the same line. */
const VERB_AFTER_ADDRESS = new RegExp(`> ?${WROTE} ?:`);

const HISTORY_RULE =
  /^-{3,} ?(?:original|forwarded|ursprüngliche|weitergeleitete|message d|mensaje|oorspronkelijk)[^-]*-{3,}|^begin forwarded message:/;
const FROM_HEADER = /^\*?(?:from|von|de|da|van|från|fra|od) ?:/;
const OTHER_HEADER =
  /(?:^|[ >\]])\*?(?:sent|date|to|subject|gesendet|datum|an|envoyé|enviado(?: el)?|enviada em|inviato|verzonden|skickat|sendt|wysłano) ?:/;

const DEVICE = anyOf(
  "i(?:phone|pad)",
  "android",
  "galaxy",
  "samsung",
  "pixel",
  "huawei",
  "blackberry",
  "(?:smart)?phone",
  "mobile",
  "tablet",
  "outlook",
  "(?:g|yahoo |proton )?mail",
);
const MODEL = anyOf(
  DEVICE,
  "for|on|app|ios|mac|windows|device|pro|max|ultra|secure|email",
  "[a-z]*\\d[\\w+]*",
);
const CLIENT_FOOTER = new RegExp(
  anyOf(
    `^sent (?:from|via|with) (?:(?:my|the) (?:\\S+ )?)?${DEVICE}(?: ${MODEL}){0,6}(?:$| ?[<,.!(–—-])`,
    "^get outlook for ",
    "^yahoo mail: ",
    `^von meinem .{1,40} gesendet`,
    `^(?:envoyé de|enviado d|inviato da|verstuurd vanaf|skickat från|gesendet von).* ${DEVICE}\\b`,
  ),
);
const LEGAL_FOOTER =
  /^(?:confidentiality notice|disclaimer:|(?:the (?:information|contents?) (?:contained )?(?:in|of) )?this (?:e-?mail|message|communication)\b.*\b(?:confidential|intended))/;
const PLEASANTRY =
  /^(?:(?:please )?let me know if (?:you|there|any)|(?:have an? \S+|enjoy (?:the|your)) (?:weekend|week|day|evening|one)\b|that['’]?s (?:all|it)(?: for| from|\W*$))/;
const CLOSING_WORDS = new RegExp(
  `^${anyOf(
    "(?:thanks (?:and|&) )?(?:(?:best|kind|kindest|warm|warmest) )?regards",
    "(?:many )?thanks(?: a lot| all| again| everyone| team)?",
    "thank you",
    "(?:all the )?best(?: wishes)?",
    "(?:yours )?sincerely",
    "cheers|thx|br|yours|warmly|take care|talk soon",
    "(?:mit freundlichen|viele|beste|liebe) grü(?:ß|ss)en?|gruß|danke|cordialement|merci|saludos|groeten|mvh",
  )}(?!\\p{L})`,
  "u",
);

export function mayBeginIntroduction(line: string): boolean {
  return INTRODUCTION_START.test(line);
}

/** "On Fri, 12 Feb 2027, Ann wrote:" */
export function isIntroduction(words: string): boolean {
  if (!mayBeginIntroduction(words) || !/\d{4}|\d:\d\d|@/.test(words)) return false;
  return (words.endsWith(":") && VERB.test(words)) || VERB_AFTER_ADDRESS.test(words);
}

/** A rule or a block of headers, below which Outlook and others put history without marking its lines. */
export function beginsHistory(line: string, nextLine: string): boolean {
  if (HISTORY_RULE.test(line)) return true;
  const headers = `${line} ${nextLine}`;
  return FROM_HEADER.test(line) && OTHER_HEADER.test(headers) && /@|\d{4}/.test(headers);
}

export function isFooter(line: string): boolean {
  return CLIENT_FOOTER.test(line) || LEGAL_FOOTER.test(line) || PLEASANTRY.test(line);
}

/** "Thanks!", "Best, Annie", or the sender's own name. Not "Thanks to Bob for the review". */
export function isSignOff(line: string, senderName: string): boolean {
  const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{N}]+/gu) ?? [];
  const rest = line.replace(CLOSING_WORDS, "");
  const words = wordsOf(rest);
  const isOwnName = words.every((word) => wordsOf(senderName.toLowerCase()).includes(word));
  if (rest === line) return isOwnName && words.length > 0;
  return isOwnName || (words.length === 1 && /^ ?[,!.–-]/.test(rest));
}
