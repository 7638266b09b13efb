import type { IconName } from "@/common/components/Icon";

import type { DocumentKind } from "../domain/document";

export const KIND_ICONS: Record<DocumentKind, IconName> = {
  craf: "certificate-outline",
  transit: "map-marker-path",
  report: "clipboard-text-outline",
  cr: "card-account-details-outline",
  carry: "shield-account-outline",
  authorization: "file-sign",
  other: "file-document-outline",
};
