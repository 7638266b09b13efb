import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/common/components/Screen";

import { FeedPlaceholder } from "../components/FeedPlaceholder";
import { HabitualityDashboard } from "../components/HabitualityDashboard";
import { UnavailableState } from "../components/UnavailableState";
import { listActiveEntities } from "../domain/feed";
import { useFreshFeed } from "../hooks/useFreshFeed";

export function HabitualityScreen({
  navigation,
  route,
}: ScreenProps<"Habituality">): ReactNode {
  const { t } = useTranslation();
  const state = useFreshFeed();
  const entityId = route.params?.entityId;

  function renderContent(): ReactNode {
    if (state.status !== "loaded") {
      return <FeedPlaceholder status={state.status} />;
    }
    const entity = listActiveEntities(state.feed).find(
      ({ id }) => entityId === undefined || id === entityId,
    );
    return entity ? (
      <HabitualityDashboard
        state={state}
        entity={entity}
        onSelectEntity={(id) => navigation.setParams({ entityId: id })}
      />
    ) : (
      <UnavailableState
        state={state}
        icon="target"
        title={t("club.habituality.unavailableTitle")}
        message={t("club.habituality.unavailableMessage")}
      />
    );
  }

  return <Screen title={t("club.habituality.title")}>{renderContent()}</Screen>;
}
