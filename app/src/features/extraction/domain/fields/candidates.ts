import { normalizeText } from "@/common/text";

export interface Candidate {
  /** Null where the document has the field but no usable value, which rules out worse ranks. */
  value: string | null;
  rank: number;
}

/** The value of the best rank, or null if the candidates of that rank disagree. */
export function chooseValue(candidates: Candidate[]): string | null {
  const best = getBestCandidates(candidates);
  return countDistinctValues(best) === 1 ? (best[0]?.value ?? null) : null;
}

export function getBestCandidates(candidates: Candidate[]): Candidate[] {
  const bestRank = candidates.reduce(
    (rank, candidate) => Math.min(rank, candidate.rank),
    Infinity,
  );
  return candidates.filter(({ rank }) => rank === bestRank);
}

export function countDistinctValues(candidates: Candidate[]): number {
  const printed = new Set(candidates.map(({ value }) => value ?? ""));
  return new Set([...printed].map(normalizeText)).size;
}
