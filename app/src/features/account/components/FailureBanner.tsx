import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";

import type { AccountFailure } from "../services/accountFailure";

interface Props extends Pick<ComponentProps<typeof Banner>, "action"> {
  failure: AccountFailure;
}

export function FailureBanner({ failure, action }: Props): ReactNode {
  const { t } = useTranslation();
  const isUnreachable = failure === "unreachable";
  return (
    <Banner
      tone={isUnreachable ? "expiring" : "expired"}
      icon={isUnreachable ? "cloud-off-outline" : "alert-circle-outline"}
      message={t(`account.errors.${failure}`)}
      action={action}
    />
  );
}
