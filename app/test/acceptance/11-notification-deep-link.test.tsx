import { act, screen, within } from "@testing-library/react-native";

import { seedPhone } from "../support/phone";
import { renderApp, unlockApp } from "../support/renderApp";
import {
  createClub,
  createOnlinePlatform,
  getServerDateIn,
  openAppAs,
  signInAndSync,
} from "../support/server/clubs";
import { leaveAppFor, press } from "../support/user";

const NEWS = { title: "Range closed", body: "Maintenance until 14:00." };

async function expectReadInboxItem(title: string) {
  await press("Back");
  await press("Notifications");
  const item = await screen.findByRole("button", { name: new RegExp(title) });
  expect(within(item).queryByLabelText("Unread")).toBeNull();
}

test("a tap on a news push opens the item, and the inbox shows it as read", async () => {
  const club = await createClub();
  const { pushGateway } = await openAppAs(club.email);
  pushGateway.pushNews(await club.publish(NEWS));
  await screen.findByLabelText("Notifications, 1 unread");

  await act(async () => pushGateway.tapLatest());

  expect(await screen.findByText(NEWS.body)).toBeOnTheScreen();
  await expectReadInboxItem(NEWS.title);
});

test("a tap that launches the app is followed after unlock, though the cache lacks the item", async () => {
  const club = await createClub();
  const platform = await createOnlinePlatform();
  await seedPhone(platform, (services) => signInAndSync(services, club.email));
  platform.pushGateway.pushNews(await club.publish(NEWS));

  platform.pushGateway.tapLatest();
  await renderApp(platform);
  await unlockApp();

  expect(await screen.findByText(NEWS.body)).toBeOnTheScreen();
  await expectReadInboxItem(NEWS.title);
});

test("a tap on a practice push behind the lock opens Habituality only after unlock", async () => {
  const club = await createClub();
  const platform = await openAppAs(club.email);
  await leaveAppFor(platform, 120_000);
  await club.recordPractice(getServerDateIn(-2));
  platform.pushGateway.pushPractice(club.entityId);

  await act(async () => platform.pushGateway.tapLatest());
  expect(
    screen.queryByText("Habituality", { includeHiddenElements: true }),
  ).toBeNull();
  await unlockApp();

  expect(await screen.findByText("1 of 8 sessions")).toBeOnTheScreen();
  await expectReadInboxItem("Practice session recorded");
});
