import { screen } from "@testing-library/react-native";

import migrations from "@/database/migrations/migrations";

import { saveCollection } from "../backup/backupPhone";
import type { FakePlatform } from "../fakes/createFakePlatform";
import { createPlatform, seedPhone } from "../support/phone";
import { renderApp, unlockApp } from "../support/renderApp";
import { enterPin, press, setLifecycle, typeText } from "../support/user";

const RECOVERY_TITLE = "Your data could not be opened";

/** Damages the phone, and returns the function that repairs it. */
type Fault = (platform: FakePlatform) => () => void;

const removeSecret =
  (name: "dataKey" | "pin"): Fault =>
  ({ secureStore: { values } }) => {
    const value = values.get(name) ?? "";
    values.delete(name);
    return () => values.set(name, value);
  };

const replaceDataKey: Fault = (platform) => {
  const repair = removeSecret("dataKey")(platform);
  platform.secureStore.values.set("dataKey", "00".repeat(32));
  return repair;
};

const lockSecureStore: Fault = ({ secureStore }) => {
  secureStore.isReadable = false;
  return () => (secureStore.isReadable = true);
};

/** An app update whose migration deletes the firearms and then fails. */
const addFailingMigration: Fault = () => {
  const { journal } = migrations;
  const index = journal.entries.length;
  const entry = {
    version: "6",
    tag: "failing",
    breakpoints: true,
    idx: index,
    when: Number.MAX_SAFE_INTEGER,
  };
  jest.replaceProperty(journal, "entries", [...journal.entries, entry]);
  jest.replaceProperty(migrations, "migrations", {
    ...migrations.migrations,
    [`m${String(index).padStart(4, "0")}`]:
      "DELETE FROM firearms;--> statement-breakpoint\nDROP TABLE missing;",
  });
  return () => jest.restoreAllMocks();
};

async function createUsedPhone(): Promise<FakePlatform> {
  const platform = createPlatform();
  await seedPhone(platform, (services) => saveCollection(services, "AB123"));
  return platform;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    "the data key is missing",
    removeSecret("dataKey"),
    /key that protects your data/,
  ],
  ["the data key is wrong", replaceDataKey, /could not be read or updated/],
  ["the PIN is missing", removeSecret("pin"), /PIN is no longer stored/],
  [
    "the secure store is unreadable",
    lockSecureStore,
    /secure storage is not answering/,
  ],
  ["a migration fails", addFailingMigration, /could not be read or updated/],
])("when %s", (_fault, applyFault, explanation) => {
  it("the recovery screen names the cause, and PIN setup does not open", async () => {
    const platform = await createUsedPhone();
    applyFault(platform);

    await renderApp(platform);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.queryByText("Create a 6-digit PIN")).toBeNull();
  });

  it("nothing is erased, so the data opens once the fault is gone", async () => {
    const platform = await createUsedPhone();
    const files = platform.fileStore.listTree();
    const repair = applyFault(platform);
    await renderApp(platform);

    repair();
    await renderApp(platform);
    await unlockApp();

    expect(
      await screen.findByRole("button", { name: /AB123/ }),
    ).toBeOnTheScreen();
    expect(platform.fileStore.listTree()).toEqual(files);
  });
});

it("Try again opens the data once the fault is gone", async () => {
  const platform = await createUsedPhone();
  const repair = addFailingMigration(platform);
  await renderApp(platform);

  repair();
  await press("Try again");

  expect(await screen.findByText("Enter your PIN")).toBeOnTheScreen();
});

it("an unreadable secure store is read again when the app becomes active", async () => {
  const platform = await createUsedPhone();
  const repair = lockSecureStore(platform);
  await renderApp(platform);

  repair();
  await setLifecycle(platform, "active");

  expect(await screen.findByText("Enter your PIN")).toBeOnTheScreen();
});

it("attachments without their database are kept for recovery", async () => {
  const platform = await createUsedPhone();
  await platform.databaseDriver.remove();

  await renderApp(platform);

  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(platform.fileStore.listTree()).toHaveLength(2);
});

it("starting over erases the data and offers a restore", async () => {
  const platform = await createUsedPhone();
  removeSecret("dataKey")(platform);
  await renderApp(platform);

  await press("Erase and start over");
  await typeText("Type ERASE to confirm", "ERASE");
  await press("Erase this phone's data");
  await screen.findByText("Create a 6-digit PIN");
  await enterPin("654321");
  await enterPin("654321");

  expect(
    await screen.findByRole("button", { name: "Restore a backup" }),
  ).toBeOnTheScreen();
  expect(platform.fileStore.listTree()).toEqual([]);
});

describe("a reinstall that keeps the keychain", () => {
  async function reinstallApp() {
    const { secureStore } = await createUsedPhone();
    secureStore.values.set("session", "old tokens");
    const oldSecrets = [...secureStore.values.values()];
    await renderApp({ ...createPlatform(), secureStore });
    return { secureStore, oldSecrets };
  }

  it("opens PIN setup", async () => {
    await reinstallApp();

    expect(screen.getByText("Create a 6-digit PIN")).toBeOnTheScreen();
  });

  it("keeps none of the old secrets", async () => {
    const { secureStore, oldSecrets } = await reinstallApp();

    expect(
      [...secureStore.values.values()].filter((secret) =>
        oldSecrets.includes(secret),
      ),
    ).toEqual([]);
  });
});
