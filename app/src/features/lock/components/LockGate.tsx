import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { SafeArea } from "@/common/components/Screen";
import { layout } from "@/common/theme/layout";
import { PresentationScreen } from "@/features/documents/screens/PresentationScreen";

import { LockScreen } from "../screens/LockScreen";
import { useLockStyles } from "../styles/useLockStyles";

import { Logo } from "./Logo";
import { NewPinPad } from "./NewPinPad";

interface Props {
  onErase: () => Promise<void>;
  children: ReactNode;
}

/** Mounts `children` at the first unlock, and from then on only hides them, so that a form keeps its input. */
export function LockGate({ onErase, children }: Props): ReactNode {
  const styles = useLockStyles();
  const { status, hasUnlocked, isCovered } = useStore(useServices().lock.store);
  const isLocked = status !== "unlocked";

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={layout.fill}>
      {/* A flattened view would be created at each toggle, and its native children moved. */}
      <View collapsable={false} aria-hidden={isCovered} style={layout.fill}>
        <View
          collapsable={false}
          aria-hidden={isLocked}
          style={[layout.fill, isLocked && styles.hidden]}
        >
          {hasUnlocked && children}
        </View>
        {isLocked && (
          <View style={styles.overlay}>
            <LockedContent onErase={onErase} />
          </View>
        )}
      </View>
      {isCovered && (
        <View style={[styles.overlay, layout.centered]}>
          <Logo />
        </View>
      )}
    </View>
  );
}

function LockedContent({ onErase }: Pick<Props, "onErase">): ReactNode {
  const { t } = useTranslation();
  const { lock, unlock } = useServices();
  const { status, presentedFirearmId } = useStore(lock.store);

  if (presentedFirearmId)
    return (
      <PresentationScreen
        firearmId={presentedFirearmId}
        onClose={() => lock.lock()}
      />
    );
  if (status === "locked") return <LockScreen onErase={onErase} />;
  return (
    <SafeArea>
      <NewPinPad
        title={t("common.appName")}
        onConfirmed={(pin) => unlock.setUpPin(pin)}
      />
    </SafeArea>
  );
}
