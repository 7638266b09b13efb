import type {
  LinkingOptions,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Status } from "@/features/documents/domain/status";

export type TabRoutes = {
  Collection: undefined;
  Documents: undefined;
  Club: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Attachment: { attachmentId: string };
  Backup: undefined;
  ChangePin: undefined;
  Document: { documentId: string };
  DocumentForm: {
    documentId?: string;
    firearmId?: string;
    renewedDocumentId?: string;
    resumesDraft?: boolean;
  };
  DocumentsByStatus: { status: Status };
  Firearm: { firearmId: string };
  FirearmForm: { firearmId?: string; resumesDraft?: boolean };
  Habituality: { entityId?: string } | undefined;
  Inbox: undefined;
  News: { itemId: string };
  Plans: undefined;
  Restore: undefined;
  Search: undefined;
  SignIn: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootRoutes {}
  }
}

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ["coldre://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Document: "documents/:documentId",
      Habituality: "habituality",
      Inbox: "inbox",
      News: "news/:itemId",
    },
  },
};
