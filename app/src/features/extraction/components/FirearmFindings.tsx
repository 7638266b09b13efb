import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { ChoiceRow } from "@/common/components/ListRow";
import { Section } from "@/common/components/Section";
import { OPTIONAL_FIREARM_FIELDS } from "@/features/firearms/domain/firearmForm";

import type { FirearmOffer } from "../hooks/useFirearmOffer";

/** What the file says about the form's firearm: a different serial, or values for its empty fields. */
export function FirearmFindings({ offer }: { offer: FirearmOffer }): ReactNode {
  const { t } = useTranslation();
  if (offer.serialMismatch) {
    return (
      <Banner
        tone="expiring"
        icon="alert-outline"
        message={t("extraction.serialMismatch", offer.serialMismatch)}
      />
    );
  }
  const names = OPTIONAL_FIREARM_FIELDS.filter(
    (name) => offer.offeredDetails[name],
  );
  return (
    names.length > 0 && (
      <Section title={t("extraction.firearmOffer")}>
        {names.map((name) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={t(`firearms.fields.${name}`)}
            description={offer.offeredDetails[name]}
            isChecked={name in offer.acceptedDetails}
            onPress={() => offer.toggleDetail(name)}
          />
        ))}
      </Section>
    )
  );
}
