import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/common/components/Card";

import type { DocumentEntry } from "../domain/documentEntry";

import { DocumentTitle } from "./DocumentTitle";
import { ValidityBar } from "./ValidityBar";

export function DocumentCard({
  entry,
  showsFirearm,
}: {
  entry: DocumentEntry;
  showsFirearm?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate("Document", { documentId: entry.document.id })
      }
    >
      <DocumentTitle entry={entry} showsFirearm={showsFirearm} />
      {entry.document.expiryDate && !entry.document.archived && (
        <ValidityBar entry={entry} />
      )}
    </Card>
  );
}
