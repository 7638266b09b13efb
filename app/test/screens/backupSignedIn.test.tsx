import { cleanup, screen } from "@testing-library/react-native";

import {
  chooseBackupFile,
  submitRestorePassword,
} from "../backup/backupActions";
import { readFixture } from "../backup/backupPhone";
import { openPhone } from "../support/server/onlineApp";
import { closePhones, TestPhone } from "../support/server/TestPhone";
import { press } from "../support/user";

afterEach(async () => {
  await cleanup();
  closePhones();
});

it("the restore confirmation says that it deletes nothing from the account", async () => {
  const phone = await TestPhone.createPremium();
  await openPhone(phone);
  await press("Restore a backup");
  await chooseBackupFile(phone.platform, readFixture());
  await submitRestorePassword();

  await press("Restore");

  expect(
    await screen.findByText(/deletes nothing from your account/),
  ).toBeOnTheScreen();
});
