import { splitWords, type Word } from "./words";

/** A trie of phrases, by word. */
interface PhraseIndex<Meaning> {
  children: Map<string, PhraseIndex<Meaning>>;
  meaning?: Meaning;
}

export interface PhraseMatch<Meaning> {
  meaning: Meaning;
  start: number;
  end: number;
  wordIndex: number;
  wordCount: number;
}

/** Where two entries share a phrase, the first wins. */
export function createPhraseIndex<Meaning>(
  entries: (readonly [meaning: Meaning, phrases: string[]])[],
): PhraseIndex<Meaning> {
  const root: PhraseIndex<Meaning> = { children: new Map() };
  for (const [meaning, phrases] of entries) {
    for (const phrase of phrases) {
      let node = root;
      for (const { key } of splitWords(phrase, phrase)) {
        const child = node.children.get(key) ?? { children: new Map() };
        node.children.set(key, child);
        node = child;
      }
      node.meaning ??= meaning;
    }
  }
  return root;
}

/** `Object.entries` that keeps the type of the keys. */
export function getEntries<Key extends string>(
  record: Record<Key, string[]>,
): [Key, string[]][] {
  return Object.entries(record) as [Key, string[]][];
}

/** The longest non-overlapping matches, from left to right. */
export function findPhrases<Meaning>(
  words: Word[],
  index: PhraseIndex<Meaning>,
): PhraseMatch<Meaning>[] {
  const matches: PhraseMatch<Meaning>[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = matchPhraseAt(words, wordIndex, index);
    if (match) matches.push(match);
    wordIndex += match?.wordCount ?? 1;
  }
  return matches;
}

function matchPhraseAt<Meaning>(
  words: Word[],
  wordIndex: number,
  index: PhraseIndex<Meaning>,
): PhraseMatch<Meaning> | undefined {
  const start = words[wordIndex]?.start ?? 0;
  let longest: PhraseMatch<Meaning> | undefined;
  let node: PhraseIndex<Meaning> | undefined = index;
  for (let wordCount = 1; node; wordCount++) {
    const word = words[wordIndex + wordCount - 1];
    if (!word || (wordCount > 1 && word.followsBreak)) break;
    node = node.children.get(word.key);
    if (node?.meaning !== undefined) {
      longest = {
        meaning: node.meaning,
        start,
        end: word.end,
        wordIndex,
        wordCount,
      };
    }
  }
  return longest;
}
