import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { createStylesHook } from "@/common/theme/createStylesHook";
import { layout } from "@/common/theme/layout";
import { radii, spacing } from "@/common/theme/tokens";
import { ClubScreen } from "@/features/club/screens/ClubScreen";
import { PersonalDocumentsScreen } from "@/features/documents/screens/PersonalDocumentsScreen";
import { HomeScreen } from "@/features/firearms/screens/HomeScreen";
import { useNoticeNavigation } from "@/features/inbox/hooks/useNoticeNavigation";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";

import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 64;

const useStyles = createStylesHook(({ colors }) => ({
  pill: { width: 58, height: 30, borderRadius: radii.pill },
  focusedPill: { backgroundColor: colors.primaryContainer },
  label: { marginTop: spacing.xs },
}));

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tabs are the stack's root, so this stays mounted under every other screen.
  useNoticeNavigation();

  const getTabOptions = (
    title: string,
    icon: IconName,
    focusedIcon: IconName,
  ): BottomTabNavigationOptions => ({
    title,
    tabBarIcon: ({ focused }) => (
      <View
        style={[styles.pill, layout.centered, focused && styles.focusedPill]}
      >
        <Icon
          name={focused ? focusedIcon : icon}
          color={focused ? "primary" : "textMuted"}
        />
      </View>
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="label"
        color={focused ? "primary" : "textMuted"}
        maxScale={1}
        numberOfLines={1}
        style={styles.label}
      >
        {title}
      </Text>
    ),
  });

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
        },
      }}
    >
      <Tabs.Screen
        name="Collection"
        component={HomeScreen}
        options={getTabOptions(
          t("common.tabs.collection"),
          "shield-home-outline",
          "shield-home",
        )}
      />
      <Tabs.Screen
        name="Documents"
        component={PersonalDocumentsScreen}
        options={getTabOptions(
          t("common.tabs.documents"),
          "card-account-details-outline",
          "card-account-details",
        )}
      />
      <Tabs.Screen
        name="Club"
        component={ClubScreen}
        options={getTabOptions(
          t("common.tabs.club"),
          "account-group-outline",
          "account-group",
        )}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t("common.tabs.settings"), "cog-outline", "cog")}
      />
    </Tabs.Navigator>
  );
}
