import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  useFieldBinding,
  type BindingProps,
} from "@/common/components/FormFields";
import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { FieldNote } from "@/common/components/TextField";
import { Touchable } from "@/common/components/Touchable";

import { FIREARM_TYPES } from "../domain/firearm";
import type { FirearmFormValues } from "../domain/firearmForm";
import { useFirearmStyles } from "../styles/useFirearmStyles";

import { FirearmSilhouette } from "./FirearmSilhouette";

export function FirearmTypeField(
  binding: BindingProps<FirearmFormValues>,
): ReactNode {
  const { t } = useTranslation();
  const styles = useFirearmStyles();
  const {
    fieldProps: { label, value, error, isHighlighted },
    inputProps,
  } = useFieldBinding(binding);

  return (
    <View>
      <View role="radiogroup" aria-label={label} style={styles.typeOptions}>
        {FIREARM_TYPES.map((type) => {
          const isSelected = type === value;
          const name = t(`firearms.types.${type}`);
          return (
            <Touchable
              key={type}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              accessibilityHint={
                isSelected && isHighlighted
                  ? t("common.filledFromFile")
                  : undefined
              }
              onPress={() => inputProps.onChangeText(type)}
              style={[
                styles.typeOption,
                !!error && styles.invalidTypeOption,
                isSelected && styles.selectedTypeOption,
              ]}
            >
              <FirearmSilhouette
                type={type}
                width={52}
                color={isSelected ? "primary" : "textMuted"}
              />
              <Text
                variant="captionStrong"
                color={isSelected ? "primary" : "text"}
                centered
              >
                {name}
              </Text>
              {isSelected && (
                <View style={styles.typeMark}>
                  <Icon
                    name={isHighlighted ? "auto-fix" : "check-circle"}
                    size={16}
                  />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <FieldNote error={error} />
    </View>
  );
}
