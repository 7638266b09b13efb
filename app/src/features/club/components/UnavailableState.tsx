import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ScrollContent } from "@/common/components/ScrollContent";

import type { LoadedFeed } from "../hooks/useFreshFeed";

import { FeedPlaceholder } from "./FeedPlaceholder";

interface Props extends Omit<ComponentProps<typeof EmptyState>, "children"> {
  state: LoadedFeed;
}

/** For a route whose subject the feed lacks. Only a current feed proves that it is gone: a push can precede it. */
export function UnavailableState({ state, ...content }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (state.isRevalidating) return <FeedPlaceholder status="loading" />;
  if (state.isOffline) return <FeedPlaceholder status="failed" />;
  return (
    <ScrollContent>
      <EmptyState {...content}>
        <Button
          variant="tonal"
          label={t("club.openTab")}
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Club" }, { pop: true })
          }
        />
      </EmptyState>
    </ScrollContent>
  );
}
