import {
  createPhraseIndex,
  findPhrases,
  getEntries,
  type PhraseMatch,
} from "../text/phrases";
import { readWords } from "../text/spelling";
import { foldText, splitWords, type Word } from "../text/words";
import { MAKES, type Product, PRODUCT_NOUNS } from "../vocabulary/firearms";

/** "Long Rifle" is indexed so that the calibre is not taken for a rifle. */
const PRODUCT_INDEX = createPhraseIndex<Product | "make" | null>([
  ...getEntries(PRODUCT_NOUNS),
  ["make", MAKES],
  [null, ["long rifle"]],
]);

const CHECKBOX = /[([] ?[xX]? ?[)\]]|[☐☒☑]/;
const CHECKED_OPTION = /(?:[([] ?[xX] ?[)\]]|[☒☑])([^([☐☒☑]*)/g;

export function isFirearm(product: Product): boolean {
  return (
    product !== "ammunition" && product !== "accessory" && product !== "vehicle"
  );
}

export function findProducts(words: Word[]): PhraseMatch<Product>[] {
  return findPhrases(words, PRODUCT_INDEX).filter(
    (match): match is PhraseMatch<Product> =>
      match.meaning !== "make" && match.meaning !== null,
  );
}

export function findKnownMake(
  text: string,
): { start: number; end: number } | undefined {
  return findPhrases(splitWords(text, foldText(text)), PRODUCT_INDEX).find(
    ({ meaning }) => meaning === "make",
  );
}

/** The product that `text` names first or has ticked; null if it offers a choice of firearms. */
export function readProduct(text: string): Product | null {
  const selected = CHECKBOX.test(text)
    ? [...text.matchAll(CHECKED_OPTION)].map(([, option]) => option).join(" ")
    : text;
  const words = splitWords(selected, foldText(selected));
  const exactMatches = findProducts(words);
  const matches =
    exactMatches.length > 0 || words.length > 3
      ? exactMatches
      : findProducts(readWords(selected, foldText(selected), true));
  const [first] = matches;
  if (!first || first.wordIndex > 4) return null;
  const hasAlternative = matches.some(
    ({ meaning }) => isFirearm(meaning) && meaning !== first.meaning,
  );
  return isFirearm(first.meaning) && hasAlternative ? null : first.meaning;
}
