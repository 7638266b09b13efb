import { screen } from "@testing-library/react-native";

import type { FakePlatform } from "../fakes/createFakePlatform";
import { openTab, press, typeText } from "../support/user";

import { PASSWORD } from "./backupPhone";

export async function openBackupScreen(): Promise<void> {
  await openTab("Settings");
  await press(/Export or restore/);
}

export async function submitExport(
  password = PASSWORD,
  confirmation = password,
): Promise<void> {
  await typeText("Backup password", password);
  await typeText("Repeat the password", confirmation);
  await press("Export");
}

/** On the Restore screen. */
export async function chooseBackupFile(
  platform: FakePlatform,
  bytes: Uint8Array,
): Promise<void> {
  platform.filePicker.enqueue({ name: "acervo.coldre", bytes });
  await press("Choose the backup file");
  await screen.findByText("acervo.coldre");
}

export async function submitRestorePassword(
  password = PASSWORD,
): Promise<void> {
  await typeText("Backup password", password);
  await press("Open backup");
}

/** Holds each key derivation from now on, until the returned function is called. */
export function pauseKeyDerivation(platform: FakePlatform): () => void {
  const { promise, resolve } = Promise.withResolvers<void>();
  const pbkdf2 = platform.cryptography.pbkdf2.bind(platform.cryptography);
  jest
    .spyOn(platform.cryptography, "pbkdf2")
    .mockImplementation(
      (...parameters) => void promise.then(() => pbkdf2(...parameters)),
    );
  return resolve;
}

export function getSharedBytes({ fileExporter }: FakePlatform): Uint8Array {
  const [file] = fileExporter.shared;
  if (!file) throw new Error("No file was shared");
  return file.bytes;
}
