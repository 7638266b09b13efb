import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";

/** Follows the pending tap, from the inbox or a notification, once the app is unlocked and in front. */
export function useNoticeNavigation(): void {
  const navigation = useNavigation();
  const { inbox, lock } = useServices();
  const link = useStore(inbox.store, ({ pendingLink }) => pendingLink);
  const canNavigate = useStore(
    lock.store,
    ({ status, isCovered }) => status === "unlocked" && !isCovered,
  );

  useEffect(() => {
    if (!link || !canNavigate) return;
    inbox.store.setState({ pendingLink: null });
    inbox.markRead(link);
    switch (link.target) {
      case "inbox":
        return navigation.navigate("Inbox");
      case "document":
        return navigation.navigate("Document", { documentId: link.targetId });
      case "news":
        return navigation.navigate("News", { itemId: link.targetId });
      case "habituality":
        return navigation.navigate("Habituality", { entityId: link.targetId });
    }
  }, [canNavigate, inbox, link, navigation]);
}
