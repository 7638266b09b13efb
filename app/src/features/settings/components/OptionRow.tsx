import { useState, type ReactNode } from "react";

import type { IconName } from "@/common/components/Icon";
import { ListRow } from "@/common/components/ListRow";
import { OptionSheet, type Option } from "@/common/components/Sheet";

interface Props<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value>({
  icon,
  title,
  ...choice
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const description = choice.options.find(
    ({ value }) => value === choice.value,
  )?.label;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={description}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        onDismiss={() => setIsOpen(false)}
        {...choice}
      />
    </>
  );
}
