import { act, screen, waitFor } from "@testing-library/react-native";

import {
  addDocument,
  addFirearm,
  countRows,
  createPlatform,
  createPremiumPlatform,
  getDateIn,
} from "../support/phone";
import { openApp } from "../support/renderApp";
import { leaveAppFor, press } from "../support/user";

async function openPlans(platform = createPlatform()) {
  await openApp(addFirearm, platform);
  await press("Add firearm");
  await screen.findByRole("heading", { name: "Plans" });
  return platform;
}

async function expectAddButtonToOpen(title: "Plans" | "New firearm") {
  await press("Back");
  await press("Add firearm");
  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
}

test("Plans shows the store's price, and no partner plan without a membership", async () => {
  await openPlans();

  expect(await screen.findByText("R$ 89,90 a year")).toBeOnTheScreen();
  expect(screen.queryByText("Partner Premium")).toBeNull();
});

test("buying Premium lifts the limit", async () => {
  await openPlans();

  await press("Subscribe to Premium");

  await screen.findByText("Manage subscription");
  await expectAddButtonToOpen("New firearm");
});

test.each(["cancelled", "refused"] as const)(
  "a %s purchase leaves the plan unchanged",
  async (outcome) => {
    const platform = await openPlans();
    platform.billing.purchaseOutcome = outcome;

    await press("Subscribe to Premium");

    await expectAddButtonToOpen("Plans");
  },
);

test("a pending purchase starts the plan once the store confirms it", async () => {
  const platform = await openPlans();
  platform.billing.purchaseOutcome = "pending";
  await press("Subscribe to Premium");
  await screen.findByText(/payment is pending/);

  await act(async () => platform.billing.completePendingPurchase());

  await expectAddButtonToOpen("New firearm");
});

test("restoring finds the store account's subscription", async () => {
  const platform = await openPlans();
  platform.billing.grant("premium");

  await press("Restore purchases");

  await screen.findByText("Subscription restored");
  await expectAddButtonToOpen("New firearm");
});

test("prices can be loaded again after the store was unreachable", async () => {
  const platform = createPlatform();
  platform.billing.isReachable = false;
  await openPlans(platform);
  await screen.findByText(/Prices could not be loaded/);

  platform.billing.isReachable = true;
  await press("Try again");

  expect(await screen.findByText("R$ 89,90 a year")).toBeOnTheScreen();
});

describe("when Premium lapses", () => {
  async function openLapsedApp() {
    const platform = await openApp(async (services) => {
      await addFirearm(services);
      const firearmId = await addFirearm(services, {
        make: "CBC",
        model: "7022",
        serial: "EVH447",
      });
      await addDocument(services, { firearmId, expiryDate: getDateIn(3) });
    }, createPremiumPlatform());
    await waitFor(() =>
      expect(platform.notifications.scheduled).toHaveLength(4),
    );
    platform.billing.subscription = null;
    await leaveAppFor(platform, 1000);
    return platform;
  }

  test("Home names the firearms whose reminders stop", async () => {
    const platform = await openLapsedApp();

    expect(
      await screen.findByText(/no reminders for CBC 7022/),
    ).toBeOnTheScreen();
    await waitFor(() => expect(platform.notifications.scheduled).toEqual([]));
  });

  test("the extra firearm is kept, read-only", async () => {
    const platform = await openLapsedApp();

    await press(/EVH447.*Locked/);

    expect(await screen.findByText(/read-only/)).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Edit firearm|Add document/ }),
    ).toBeNull();
    expect(countRows(platform).firearms).toBe(2);
  });
});
