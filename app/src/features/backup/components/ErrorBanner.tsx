import type { ReactNode } from "react";

import { Banner } from "@/common/components/Banner";

export function ErrorBanner({ message }: { message: string }): ReactNode {
  return <Banner icon="alert-circle" tone="expired" message={message} />;
}
