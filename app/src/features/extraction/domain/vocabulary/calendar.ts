import { parseList } from "./grammar";

const MONTH_NAMES = [
  "janeiro, jan, january",
  "fevereiro, fev, february, feb",
  "marco, mar, march",
  "abril, abr, april, apr",
  "maio, mai, may",
  "junho, jun, june",
  "julho, jul, july",
  "agosto, ago, august, aug",
  "setembro, set, september, sep, sept",
  "outubro, out, october, oct",
  "novembro, nov, november",
  "dezembro, dez, december, dec",
];

export const MONTH_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    parseList(names).map((name) => [name, index + 1] as const),
  ),
);

const FIRST_TWENTY = parseList(`
  um, dois, tres, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, treze, quatorze, quinze,
  dezesseis, dezessete, dezoito, dezenove, vinte`);

export const NUMBER_BY_NAME = new Map([
  ...FIRST_TWENTY.map((name, index) => [name, index + 1] as const),
  ["primeiro", 1],
  ["catorze", 14],
  ["trinta", 30],
  ["quarenta", 40],
]);

// The lists below are alternatives of regular expressions, matched against folded text.

/** May stand between a date's label and the date. */
export const DATE_FILLERS = parseList(`
  em, na data, no dia, o dia, dia, data, de, do, no periodo, periodo, entre, e, sera, on, is, from,
  for the period, between, the, date`);

/** Says that the next date ends the period. */
export const PERIOD_END_MARKERS = parseList(
  "ate, until, through, thru, till, to",
);

/** Says that the next date starts the period. */
export const PERIOD_START_MARKERS = parseList(
  "a partir d[eo], a contar d[eo], contad[oa]s? d[eo], desde, from, since",
);

export const PERIOD_SEPARATORS = [
  ...PERIOD_END_MARKERS,
  ...parseList("ao?, e, and, -, /, ~"),
];

export const NO_EXPIRY_WORDS = parseList(
  "indeterminad[oa], indefinid[oa], permanente, vitalici[oa], indefinite, permanent, lifetime",
);
