import { foldText } from "../text/words";

import { findDates } from "./dates";

const LEADING_FILLER =
  /^(?:[\s:.=_|–—-]|sob o\b|é\b|is\b|n\.?[º°o]\.?(?=[\s\d])|n[uú]mero\b)*/i;
const PREFIX = /\d?[A-Z]{1,4}\d?[ \n](?=[A-Z]?\d{3})/.source;
const SEPARATOR = /[./-]\n?| ?\/ ?(?=\d)|[.-] (?=\d+(?![\w ]))| -(?=\d)/.source;
/** Digits after a space, printed as a group or split off by OCR. */
const DETACHED_DIGITS =
  / (?:\d+(?:[.-]\d+|\/\d{4,})+|\d{2,})(?![\w/:-]|[.,]\d| [a-z])/.source;
const IDENTIFIER = new RegExp(
  `^(?:${PREFIX})?[A-Za-z\\d]+(?:(?:${SEPARATOR})[A-Za-z\\d]+)*(?:${DETACHED_DIGITS})*`,
);
const PROSE_PREFIX = /^(?:DE|DO|DA|EM|CPF|CNPJ|RG|CEP|NR|ADT|BAR|SEI|LEI)[ \n]/;
const PROCESS_NUMBER = /^\d{5}\.\d{6}\/\d{4}-\d{2}$/;
const CNPJ = /^\d{2}\.\d{3}\.\d{3}\/\d{4}-\d{2}$/;
const MAX_LENGTH = 30;
const MIN_SERIAL_LENGTH = 4;
const MIN_REGISTRATION_DIGIT_COUNT = 4;

export const SINARM_NUMBER = /^\d{4}\/\d{9}-\d{2}$/;

/** The identifier with which `text` starts, unless it is a date, a process number or a CNPJ. */
export function readIdentifier(text: string): string | null {
  const rest = text.replace(LEADING_FILLER, "");
  const identifier = IDENTIFIER.exec(rest)?.[0]
    .replace(/([./-])\n/g, "$1")
    .replace("\n", " ");
  if (!identifier || !/\d/.test(identifier) || identifier.length > MAX_LENGTH)
    return null;
  // A character that no identifier has, in the middle of one, shows that OCR misread it.
  if (
    /^[^\s,;:.)\]|"”–—-]/.test(rest.slice(identifier.length)) &&
    !rest.includes("\n")
  )
    return null;
  if (
    PROSE_PREFIX.test(rest) ||
    PROCESS_NUMBER.test(identifier) ||
    CNPJ.test(identifier)
  )
    return null;
  return findDates(foldText(rest.slice(0, MAX_LENGTH)), "dayFirst")[0]
    ?.start === 0
    ? null
    : identifier;
}

/** Shorter values are an invoice's series. */
export function readSerial(text: string): string | null {
  const identifier = readIdentifier(text);
  return identifier && identifier.length >= MIN_SERIAL_LENGTH
    ? identifier
    : null;
}

export function readRegistrationNo(text: string): string | null {
  const identifier = readIdentifier(text);
  const digitCount = identifier?.replace(/\D/g, "").length ?? 0;
  return digitCount >= MIN_REGISTRATION_DIGIT_COUNT ? identifier : null;
}
