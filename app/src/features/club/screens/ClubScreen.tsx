import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/common/components/Screen";
import { InboxButton } from "@/features/inbox/components/InboxButton";

import { FeedList } from "../components/FeedList";
import { FeedPlaceholder } from "../components/FeedPlaceholder";
import { useFreshFeed } from "../hooks/useFreshFeed";

export function ClubScreen(): ReactNode {
  const { t } = useTranslation();
  const state = useFreshFeed();
  return (
    <Screen isTab title={t("common.tabs.club")} actions={<InboxButton />}>
      {state.status === "loaded" ? (
        <FeedList {...state} />
      ) : (
        <FeedPlaceholder status={state.status} />
      )}
    </Screen>
  );
}
