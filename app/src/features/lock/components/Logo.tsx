import type { ReactNode } from "react";

import { GradientCard } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { layout } from "@/common/theme/layout";

import { useLockStyles } from "../styles/useLockStyles";

export function Logo(): ReactNode {
  const styles = useLockStyles();
  return (
    <GradientCard style={[styles.logo, layout.centered]}>
      <Icon name="shield-lock" size={42} color="onGradient" />
    </GradientCard>
  );
}
