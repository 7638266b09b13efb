import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { IconButton } from "@/common/components/IconButton";

import { useInboxStyles } from "../styles/useInboxStyles";

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useInboxStyles();
  const unreadCount = useStore(
    useServices().inbox.store,
    ({ notices }) => notices.filter(({ read }) => !read).length,
  );
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? t("inbox.titleWithUnread", { count: unreadCount })
            : t("inbox.title")
        }
        onPress={() => navigation.navigate("Inbox")}
      />
      {unreadCount > 0 && <View style={[styles.unreadDot, styles.buttonDot]} />}
    </View>
  );
}
