import { type Subject, SUBJECT_NOUNS } from "../vocabulary/documents";
import { MAKES } from "../vocabulary/firearms";
import {
  type FirearmField,
  isDateField,
  isFirearmField,
  type LabelField,
  LABELS,
} from "../vocabulary/labels";

import { createPhraseIndex, findPhrases, getEntries } from "./phrases";
import type { Word } from "./words";

interface Meaning {
  field: LabelField;
  rank?: number;
  isAmbiguous?: boolean;
  /** Whose value it is, when the wording says so: "Validade do CR", "Nº do processo". */
  subject?: Subject;
}

/** Words that would form a label, wherever they stand. */
export interface Term extends Meaning {
  start: number;
  end: number;
  /** The fields of a compound label, such as "Marca/Modelo". */
  parts?: FirearmField[];
  hasNumberWord: boolean;
  isMisspelt: boolean;
}

const TERM_INDEX = createPhraseIndex<Meaning | null>([
  ...LABELS.map((definition) => [definition, definition.phrases] as const),
  ...getEntries(SUBJECT_NOUNS).map(
    ([subject, nouns]) => [{ field: "number", subject }, nouns] as const,
  ),
  // Makes are indexed, without a meaning, only to hide the labels inside their names.
  [null, MAKES],
]);

const COMPOUND_GAP = /^ ?(?:\/|e|and|&) ?$/;
const ALIAS_GAP = /^\)? ?[/|(-] ?$/;
const QUALIFIER_GAP =
  /^[.)]?(?: d[eoa]s?| dest[ea]| of(?: the)?)?(?: presente)? ?\(?$/;
const NUMBERED_FIELDS = new Set<LabelField>([
  "number",
  "serial",
  "registrationNo",
  "other",
]);

/** Merges from right to left, so that "Nº" joins the noun after it before the one before it. */
export function findTerms(folded: string, words: Word[]): Term[] {
  const reversed: Term[] = [];
  for (let term of matchVocabulary(words).reverse()) {
    for (let next = reversed.at(-1); next; next = reversed.at(-1)) {
      const merged = mergeTerms(term, next, folded.slice(term.end, next.start));
      if (!merged) break;
      term = {
        ...merged,
        start: term.start,
        end: next.end,
        hasNumberWord: term.hasNumberWord || next.hasNumberWord,
        isAmbiguous: term.isAmbiguous && next.isAmbiguous,
        isMisspelt: term.isMisspelt && next.isMisspelt,
      };
      reversed.pop();
    }
    reversed.push(term);
  }
  return reversed.reverse();
}

function matchVocabulary(words: Word[]): Term[] {
  const terms: Term[] = [];
  for (const match of findPhrases(words, TERM_INDEX)) {
    if (!match.meaning) continue;
    terms.push({
      ...match.meaning,
      start: match.start,
      end: match.end,
      hasNumberWord: isNumberWord(match.meaning),
      isMisspelt:
        match.wordCount === 1 && words[match.wordIndex]?.isCorrected === true,
    });
  }
  return terms;
}

/** `gap` is the text between the two terms. */
function mergeTerms(first: Term, second: Term, gap: string): Term | undefined {
  if (
    first.field === second.field &&
    ALIAS_GAP.test(gap) &&
    isNumberWord(first) === isNumberWord(second)
  ) {
    // A translation or an abbreviation: "Validade / Expiry", "Certificado de Registro (CR)".
    return { ...first, subject: first.subject ?? second.subject };
  }
  // "Emissão / Validade" heads a period.
  if (
    first.field === "issueDate" &&
    second.field === "expiryDate" &&
    /^ ?\/ ?$/.test(gap)
  )
    return second;
  const parts = isFirearmField(second.field) ? [second.field] : second.parts;
  if (parts && isFirearmField(first.field) && COMPOUND_GAP.test(gap)) {
    return { ...first, field: "description", parts: [first.field, ...parts] };
  }
  if (!QUALIFIER_GAP.test(gap)) return undefined;
  if (isNumberWord(first) && NUMBERED_FIELDS.has(second.field)) return second;
  if (isNumberWord(second) && NUMBERED_FIELDS.has(first.field)) return first;
  return second.field === "number" && second.subject
    ? qualifyTerm(first, second, gap)
    : undefined;
}

/** Applies a noun to the label before it: "Validade do CR", "CR do clube". */
function qualifyTerm(term: Term, noun: Term, gap: string): Term | undefined {
  const hasPreposition = /[a-z]/.test(gap);
  const mayOmitPreposition = isDateField(term.field) && !noun.hasNumberWord;
  if (!hasPreposition && !mayOmitPreposition) return undefined;
  // "Modelo do documento" and "Série da NF" do not describe a firearm.
  const isOtherField =
    isFirearmField(term.field) && term.field !== "registrationNo";
  return isOtherField
    ? { ...term, field: "other" }
    : { ...term, subject: noun.subject };
}

function isNumberWord({ field, subject }: Meaning): boolean {
  return field === "number" && !subject;
}
