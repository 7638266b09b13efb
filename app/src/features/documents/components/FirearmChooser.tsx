import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard } from "react-native";

import { Button } from "@/common/components/Button";
import { ChoiceRow, ListRow } from "@/common/components/ListRow";
import { Section } from "@/common/components/Section";
import { ListSheet } from "@/common/components/Sheet";
import type { Firearm } from "@/features/firearms/domain/firearm";
import { getFirearmName } from "@/features/firearms/domain/firearmText";

interface Props {
  title: string;
  firearms: Firearm[];
  selectedIds: string[];
  onToggle: (firearmId: string) => void;
}

/** Chooses the other firearms that a transit permit covers. */
export function FirearmChooser({
  title,
  firearms,
  selectedIds,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedNames = firearms
    .filter(({ id }) => selectedIds.includes(id))
    .map((firearm) => getFirearmName(t, firearm));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Section>
        <ListRow
          icon="content-copy"
          title={title}
          description={
            selectedNames.join(", ") || t("documents.noOtherFirearms")
          }
          onPress={openSheet}
        />
      </Section>
      <ListSheet
        isVisible={isOpen}
        title={title}
        onDismiss={() => setIsOpen(false)}
      >
        <FlatList
          data={firearms}
          renderItem={({ item }) => (
            <ChoiceRow
              role="checkbox"
              title={getFirearmName(t, item)}
              description={item.serial}
              isChecked={selectedIds.includes(item.id)}
              onPress={() => onToggle(item.id)}
            />
          )}
        />
        <Button label={t("common.done")} onPress={() => setIsOpen(false)} />
      </ListSheet>
    </>
  );
}
