import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactNode } from "react";
import { Portal } from "react-native-paper";

import { createNavigationTheme } from "@/common/theme/libraryThemes";
import { useTheme } from "@/common/theme/ThemeContext";
import { SignInScreen } from "@/features/account/screens/SignInScreen";
import { AttachmentScreen } from "@/features/attachments/screens/AttachmentScreen";
import { BackupScreen } from "@/features/backup/screens/BackupScreen";
import { RestoreScreen } from "@/features/backup/screens/RestoreScreen";
import { HabitualityScreen } from "@/features/club/screens/HabitualityScreen";
import { NewsScreen } from "@/features/club/screens/NewsScreen";
import { DocumentFormScreen } from "@/features/documents/screens/DocumentFormScreen";
import { DocumentsByStatusScreen } from "@/features/documents/screens/DocumentsByStatusScreen";
import { DocumentScreen } from "@/features/documents/screens/DocumentScreen";
import { FirearmFormScreen } from "@/features/firearms/screens/FirearmFormScreen";
import { FirearmScreen } from "@/features/firearms/screens/FirearmScreen";
import { SearchScreen } from "@/features/firearms/screens/SearchScreen";
import { InboxScreen } from "@/features/inbox/screens/InboxScreen";
import { ChangePinScreen } from "@/features/lock/screens/ChangePinScreen";
import { PlansScreen } from "@/features/plans/screens/PlansScreen";

import { linking, type RootRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      {/* This host keeps sheets and dialogs under the lock screen. */}
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Attachment" component={AttachmentScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
          <Stack.Screen name="Document" component={DocumentScreen} />
          <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
          <Stack.Screen
            name="DocumentsByStatus"
            component={DocumentsByStatusScreen}
          />
          <Stack.Screen name="Firearm" component={FirearmScreen} />
          <Stack.Screen name="FirearmForm" component={FirearmFormScreen} />
          <Stack.Screen name="Habituality" component={HabitualityScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="News" component={NewsScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
}
