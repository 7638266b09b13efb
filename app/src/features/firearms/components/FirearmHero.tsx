import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard } from "@/common/components/Card";
import { FieldGrid } from "@/common/components/FieldGrid";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import { useTheme } from "@/common/theme/ThemeContext";

import type { Firearm } from "../domain/firearm";
import { getFirearmName } from "../domain/firearmText";
import { useFirearmStyles } from "../styles/useFirearmStyles";

import { FirearmSilhouette } from "./FirearmSilhouette";

/** A longer name is set smaller, and takes the silhouette's space. */
const MAX_TITLE_LENGTH = 24;

export function FirearmHero({ firearm }: { firearm: Firearm }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const styles = useFirearmStyles();
  const name = getFirearmName(t, firearm);
  const isLongName = name.length > MAX_TITLE_LENGTH;
  return (
    <GradientCard>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="overline" color="onGradientMuted">
            {t(`firearms.types.${firearm.type}`)}
          </Text>
          <Text
            variant={isLongName ? "heading" : "title"}
            color="onGradient"
            role="heading"
          >
            {name}
          </Text>
        </View>
        {!isLongName && (
          <FirearmSilhouette
            type={firearm.type}
            width={isCompact ? 64 : 104}
            color="onGradient"
          />
        )}
      </View>
      <View style={styles.heroDivider} />
      <FieldGrid
        fields={[
          { label: t("firearms.fields.calibre"), value: firearm.calibre },
          {
            label: t("firearms.fields.serial"),
            value: firearm.serial,
            monospace: true,
          },
          {
            label: t("firearms.registration"),
            value: firearm.registrationNo,
            monospace: true,
          },
        ]}
      />
    </GradientCard>
  );
}
