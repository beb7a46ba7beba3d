// Detects footers and sign-offs. Every function takes a normalised line: trimmed, truncated and in lower case.

const anyOf = (...patterns: string[]): string => `(?:${patterns.join("|")})`;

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
    `^sent (?:from|via|with) (?:(?:my|the) (?:\\S+ ){0,2})?${DEVICE}(?: ${MODEL}){0,6}(?:$| ?[<,.!(–—-])`,
    "^get outlook for ",
    "^yahoo mail: ",
    `^von meinem .{1,40} gesendet`,
    `^(?:envoyé de|enviado d|inviato da|verstuurd vanaf|skickat från|sendt fra|gesendet von).* ${DEVICE}\\b`,
  ),
);
const LEGAL_FOOTER =
  /^(?:confidentiality notice|disclaimer:|(?:the (?:information|contents?) (?:contained )?(?:in|of) )?this (?:e-?mail|message|communication)\b.*\b(?:confidential|intended (?:solely|only|for|recipient)))/;
const PLEASANTRY =
  /^(?:see you\b|p\.s\.|ps:|(?:please )?let me know if (?:you|there|any)|(?:have an? \S+|enjoy (?:the|your)) (?:weekend|week|day|evening|one)\b|that['’]?s (?:all|it)(?: for| from|\W*$))/;
const CLOSING_WORDS = new RegExp(
  `^${anyOf(
    "(?:thanks (?:and|&) )?(?:(?:best|kind|kindest|warm|warmest) )?regards",
    "(?:(?:many )?thanks|thank you)(?: a lot| so much| very much| all| again| everyone| team)?",
    "(?:all the )?best(?: wishes)?",
    "(?:yours )?sincerely",
    "cheers|thx|br|yours|warmly|take care|talk soon",
    "(?:mit freundlichen|viele|beste|liebe) grü(?:ß|ss)en?|gruß|danke|cordialement|merci|saludos|groeten|mvh",
  )}(?!\\p{L})`,
  "u",
);

export function isFooter(line: string): boolean {
  return CLIENT_FOOTER.test(line) || LEGAL_FOOTER.test(line) || PLEASANTRY.test(line);
}

const splitWords = (text: string): string[] => text.match(/[\p{L}\p{N}]+/gu) ?? [];

/** "Ann Lee | Head of Product" */
function isNameWithTitle(line: string, senderName: string): boolean {
  const name = senderName.toLowerCase();
  return line.startsWith(name) && /^ ?[|·•]/.test(line.slice(name.length));
}

/** "Thanks!", "Best, Annie", or the sender's own name. Not "Thanks to Bob for the review". */
export function isSignOff(line: string, senderName: string): boolean {
  const rest = line.replace(CLOSING_WORDS, "");
  const words = splitWords(rest);
  const nameWords = splitWords(senderName.toLowerCase());
  const isOwnName = words.every((word) => nameWords.includes(word));
  if (rest === line) return (isOwnName && words.length > 0) || isNameWithTitle(line, senderName);
  return isOwnName || (words.length === 1 && /^ ?[,!.–-]/.test(rest));
}
