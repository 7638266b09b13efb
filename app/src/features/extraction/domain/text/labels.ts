import { type Subject, SUBJECT_NOUNS } from "../vocabulary/documents";
import { MAKES } from "../vocabulary/firearms";
import {
  type DateField,
  type FirearmField,
  type LabelField,
  LABELS,
} from "../vocabulary/labels";

import { createPhraseIndex, findPhrases, getEntries } from "./phrases";
import type { Word } from "./words";

export interface Label {
  field: LabelField;
  rank: number;
  start: number;
  end: number;
  /** Where an inline value would start: after the colon and any hint in parentheses. */
  valueStart: number;
  /** Whose value it is, when the label says so: "Validade do CR", "Nº do processo". */
  subject?: Subject;
  /** The fields of a compound label, such as "Marca/Modelo". */
  parts?: FirearmField[];
  hasNumberWord: boolean;
  hasColon: boolean;
  /** Whether its cell holds nothing but labels. */
  isStandalone: boolean;
}

interface Meaning {
  field: LabelField;
  rank?: number;
  isAmbiguous?: boolean;
  subject?: Subject;
}

/** A label whose extent is not final yet. */
interface Term extends Meaning {
  start: number;
  end: number;
  parts?: FirearmField[];
  hasNumberWord: boolean;
  isMisspelt: boolean;
}

const FIREARM_FIELDS = new Set([
  "firearmType",
  "make",
  "model",
  "calibre",
  "serial",
  "registrationNo",
]);

// Makes are indexed, without a meaning, only to hide the labels inside their names.
const LABEL_INDEX = createPhraseIndex<Meaning | null>([
  ...LABELS.map((definition) => [definition, definition.phrases] as const),
  ...getEntries(SUBJECT_NOUNS).map(
    ([subject, nouns]) =>
      [{ field: "number", subject }, nouns] as [Meaning, string[]],
  ),
  [null, MAKES],
]);

const LABEL_TAIL = /^[.)?*"”'’º]*(?: ?\((?:[a-z /.-]+)\))?[ ._]*(?::|;(?= |$))/;
const HINT = /^[.)?*"”'’º]*(?: ?\((?:[a-z /.-]+)\))?/;
const LIST_MARKER =
  /^\W*(?:(?:\d{1,2}(?:\.\d{1,2})*|[ivx]{1,4}|[a-z])(?: ?[.)-]+ ?| ))?$/;
const QUALIFIER_GAP =
  /^\.?(?: d[eoa]s?| dest[ea]| of(?: the)?)?(?: presente)? ?\(?$/;
const ALIAS_GAP = /^\)? ?[/|(-] ?$/;

export function isFirearmField(field: LabelField): field is FirearmField {
  return FIREARM_FIELDS.has(field);
}

export function isDateField(field: LabelField): field is DateField {
  return (
    field === "issueDate" || field === "expiryDate" || field === "validFrom"
  );
}

/** Whether `text` is empty apart from a bullet or an item number. */
export function isListMarker(text: string): boolean {
  return text.length < 10 && LIST_MARKER.test(text);
}

export function findLabels(folded: string, words: Word[]): Label[] {
  const terms = mergeTerms(findTerms(words), folded);
  const tails = terms.map((term) => readTail(folded, term.end));
  const isStandalone = terms.every((term, index) => {
    const nextStart = terms[index + 1]?.start ?? folded.length;
    const isFirst = index > 0 || isListMarker(folded.slice(0, term.start));
    return (
      isFirst && !/[a-z0-9]/.test(folded.slice(tails[index]?.end, nextStart))
    );
  });

  return terms.flatMap(
    (
      {
        field,
        rank = 0,
        start,
        end,
        subject,
        parts,
        hasNumberWord,
        isAmbiguous,
        isMisspelt,
      },
      index,
    ) => {
      const { end: valueStart = end, hasColon = false } = tails[index] ?? {};
      const opensDate =
        start === 0 &&
        /^ \d\d?[/.]\d\d?[/.]\d/.test(folded.slice(valueStart, valueStart + 8));
      const isOwnPhrase =
        opensDate || (hasColon && startsPhrase(folded, start));
      if (isAmbiguous && !isOwnPhrase && !isStandalone) return [];
      if (isMisspelt && !hasColon && !isStandalone && start > 0) return [];
      return [
        {
          field,
          rank,
          start,
          end,
          valueStart,
          subject,
          parts,
          hasNumberWord,
          hasColon,
          isStandalone,
        },
      ];
    },
  );
}

function findTerms(words: Word[]): Term[] {
  return findPhrases(words, LABEL_INDEX).flatMap(
    ({ meaning, start, end, wordIndex, wordCount }) => {
      if (!meaning) return [];
      const { field, rank, isAmbiguous, subject } = meaning;
      const hasNumberWord = field === "number" && !subject;
      const isMisspelt =
        wordCount === 1 && words[wordIndex]?.isCorrected === true;
      return [
        {
          field,
          rank,
          isAmbiguous,
          subject,
          start,
          end,
          hasNumberWord,
          isMisspelt,
        },
      ];
    },
  );
}

/** False where the word only completes an unknown label, as in "Condição da arma:". */
function startsPhrase(folded: string, start: number): boolean {
  return !/(?:^| )(?:d[eoa]s?|of) $/.test(
    folded.slice(Math.max(start - 5, 0), start),
  );
}

function readTail(
  folded: string,
  labelEnd: number,
): { end: number; hasColon: boolean } {
  const rest = folded.slice(labelEnd, labelEnd + 80);
  const colon = LABEL_TAIL.exec(rest);
  return {
    end: labelEnd + ((colon ?? HINT.exec(rest))?.[0].length ?? 0),
    hasColon: colon !== null,
  };
}

/** Merges from right to left, so that "Nº" joins the noun after it before the one before it. */
function mergeTerms(terms: Term[], folded: string): Term[] {
  const reversed: Term[] = [];
  for (let term of terms.reverse()) {
    for (let next = reversed.at(-1); next; next = reversed.at(-1)) {
      const merged = mergePair(term, next, folded.slice(term.end, next.start));
      if (!merged) break;
      term = {
        ...merged,
        start: term.start,
        end: next.end,
        isMisspelt: term.isMisspelt && next.isMisspelt,
      };
      reversed.pop();
    }
    reversed.push(term);
  }
  return reversed.reverse();
}

function mergePair(first: Term, second: Term, gap: string): Term | undefined {
  if (gap.length > 14) return undefined;
  const hasNumberWord = first.hasNumberWord || second.hasNumberWord;
  const isAlias = ALIAS_GAP.test(gap);
  if (
    isFirearmField(first.field) &&
    first.field !== second.field &&
    /^ ?(?:\/|e|and|&) ?$/.test(gap)
  ) {
    const parts = isFirearmField(second.field) ? [second.field] : second.parts;
    if (parts)
      return {
        ...first,
        field: "description",
        parts: [first.field, ...parts],
        isAmbiguous: false,
      };
  }
  if (isAlias && first.field === second.field) {
    // A translation or an abbreviation: "Validade / Expiry", "Certificado de Registro (CR)".
    const subject = first.subject ?? second.subject;
    return {
      ...first,
      subject,
      hasNumberWord,
      isAmbiguous: first.isAmbiguous && second.isAmbiguous,
    };
  }
  if (!QUALIFIER_GAP.test(gap) && gap !== ") ") return undefined;
  if (isNumberWord(first) && isNumbered(second))
    return { ...second, hasNumberWord };
  if (isNumberWord(second) && isNumbered(first))
    return { ...first, hasNumberWord };
  return second.field === "number" && second.subject
    ? qualifyTerm(first, second, gap)
    : undefined;
}

/** Applies a noun to the label before it: "Validade do CR", "CR do clube". */
function qualifyTerm(first: Term, noun: Term, gap: string): Term | undefined {
  const hasPreposition = /[a-z]/.test(gap);

  if (!hasPreposition && (!isDateField(first.field) || noun.hasNumberWord))
    return undefined;
  if (isFirearmField(first.field) && first.field !== "registrationNo") {
    // "Modelo do documento" and "Série da NF" do not describe a firearm.
    return { ...first, field: "other" };
  }
  const hasNumberWord = first.hasNumberWord || noun.hasNumberWord;
  return { ...first, subject: noun.subject, hasNumberWord, isAmbiguous: false };
}

function isNumberWord(term: Term): boolean {
  return term.field === "number" && !term.subject;
}

function isNumbered({ field }: Term): boolean {
  return (
    field === "number" ||
    field === "serial" ||
    field === "registrationNo" ||
    field === "other"
  );
}
