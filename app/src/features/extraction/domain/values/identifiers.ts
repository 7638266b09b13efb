import { foldText } from "../text/words";

import { findDates } from "./dates";

const LEADING_FILLER =
  /^(?:[\s:.=_|–—-]|sob o\b|é\b|is\b|n\.?[º°o]\.?(?=[\s\d])|n[uú]mero\b)*/i;
const PREFIX = /\d?[A-Z]{1,4}\d? (?=[A-Z]?\d{3})/.source;
const SEPARATOR = /[./-]| ?\/ ?(?=\d)|[.-] (?=\d+(?![\w ]))| -(?=\d)/.source;
/** Digits after a space, printed as a group or split off by OCR. */
const DETACHED_DIGITS =
  / (?:\d+(?:[.-]\d+|\/\d{4,})+|\d{2,})(?![\w/:-]|[.,]\d| [a-z])/.source;
const IDENTIFIER = new RegExp(
  `^(?:${PREFIX})?[A-Za-z\\d]+(?:(?:${SEPARATOR})[A-Za-z\\d]+)*(?:${DETACHED_DIGITS})*`,
);
const TERMINATOR = /^(?:$|,(?!\d)|[\s;:.)\]|"”–—-])/;
const FOREIGN_FORMATS = [
  // A process number, a CNPJ, and a number that its own prefix identifies.
  /^\d{5}\.\d{6}\/\d{4}-\d{2}$/,
  /^\d{2}\.\d{3}\.\d{3}\/\d{4}-\d{2}$/,
  /^(?:DE|DO|DA|EM|CPF|CNPJ|RG|CEP|NR|ADT|SEI|LEI) /,
];
const SERIAL_LIST =
  /^\W*[A-Z\d-]{6,}(?:[,;]| e| and)\s(?=[A-Z]*-?\d)[A-Z\d-]{6,}(?![./]\d)/;
const MAX_LENGTH = 30;
const MIN_SERIAL_LENGTH = 4;
const MIN_REGISTRATION_DIGIT_COUNT = 4;

export const SINARM_NUMBER = /^\d{4}\/\d{9}-\d{2}$/;

/** The identifier with which `text` starts, unless it is a date, a process number or a CNPJ. */
export function readIdentifier(text: string): string | null {
  const rest = text
    .replace(LEADING_FILLER, "")
    .replace(/([./-])\n(?=\d)/g, "$1")
    .replaceAll("\n", " ");
  const [identifier = ""] = IDENTIFIER.exec(rest) ?? [];
  if (
    !/^(?:[A-Z\d]+ )?\S*\d/.test(identifier) ||
    identifier.length > MAX_LENGTH
  )
    return null;
  // A character that no identifier has, in the middle of one, shows that OCR misread it.
  const isComplete = TERMINATOR.test(rest.slice(identifier.length));
  if (
    !isComplete ||
    FOREIGN_FORMATS.some((format) => format.test(identifier)) ||
    startsWithDate(rest)
  )
    return null;
  // In a number that has its own punctuation, OCR added the space.
  return /\d\.\d/.test(identifier)
    ? identifier.replace(/(\d) (?=\d)/g, "$1")
    : identifier;
}

function startsWithDate(text: string): boolean {
  const [date] = findDates(foldText(text.slice(0, MAX_LENGTH)), "dayFirst");
  return date?.start === 0;
}

/** Shorter values are an invoice's series. */
export function readSerial(text: string): string | null {
  const identifier = readIdentifier(text);
  if (SERIAL_LIST.test(text)) return null;
  return identifier && identifier.length >= MIN_SERIAL_LENGTH
    ? identifier
    : null;
}

export function readRegistrationNo(text: string): string | null {
  const identifier = readIdentifier(text);
  const digitCount = identifier?.replace(/\D/g, "").length ?? 0;
  return digitCount >= MIN_REGISTRATION_DIGIT_COUNT ? identifier : null;
}
