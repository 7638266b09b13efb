import { useFeedQuery } from "./useFeedQuery";

export function useHasActiveMembership(): boolean {
  const { data } = useFeedQuery(({ feed }) =>
    feed.memberships.some(({ active }) => active),
  );
  return data ?? false;
}
