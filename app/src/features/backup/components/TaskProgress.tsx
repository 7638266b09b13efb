import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/common/components/Button";
import { ProgressBar } from "@/common/components/ProgressBar";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";

interface Props {
  label: string;
  percent: number;
  onCancel: () => void;
}

export function TaskProgress({ label, percent, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={layout.column}
      >
        <Text variant="title" color="primary">
          {t("backup.percent", { percent })}
        </Text>
        <ProgressBar fraction={percent / 100} />
        <Text>{label}</Text>
      </View>
      <Button variant="tonal" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
}
