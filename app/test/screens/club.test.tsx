import { act, screen, waitFor, within } from "@testing-library/react-native";
import type { ReactElement } from "react";
import type { RefreshControlProps } from "react-native";

import { openApp, renderApp, unlockApp } from "../support/renderApp";
import {
  CLUB_NAME,
  createClub,
  createOnlinePlatform,
  getServerDateIn,
  openAppAs,
} from "../support/server/clubs";
import { NetworkProxy, respondWith } from "../support/server/NetworkProxy";
import { createEmail } from "../support/server/testServer";
import { chooseOption, openTab, press } from "../support/user";

const FEED_REQUEST = "GET /me/feed";

let network: NetworkProxy;

beforeEach(async () => {
  network = await NetworkProxy.start();
});
afterEach(() => network.close());

async function openClubTab(email: string) {
  const platform = await createOnlinePlatform(network.url);
  await openAppAs(email, platform);
  await openTab("Club");
  return platform;
}

const findCard = (text: string) =>
  screen.findByRole("button", { name: new RegExp(text) });

test("without an account the tab offers sign-in and calls no server", async () => {
  await openApp(undefined, await createOnlinePlatform(network.url));

  await openTab("Club");

  expect(await findCard("Create account or sign in")).toBeOnTheScreen();
  expect(network.requests).toEqual([]);
});

test("a user whom no club lists is told which address to give", async () => {
  const email = createEmail();

  await openClubTab(email);

  expect(await screen.findByText(new RegExp(email))).toBeOnTheScreen();
});

test("a failed first load can be retried", async () => {
  const club = await createClub();
  const stopFailing = network.intercept(FEED_REQUEST, respondWith(500));
  await openClubTab(club.email);
  await screen.findByText("Could not load your clubs");

  stopFailing();
  await press("Try again");

  expect(await screen.findByText(CLUB_NAME)).toBeOnTheScreen();
});

test("after an offline restart the cached feed shows under a banner", async () => {
  const club = await createClub();
  await club.publish({ title: "Range closed" });
  const platform = await openClubTab(club.email);

  network.setOnline(false);
  await renderApp(platform);
  await unlockApp();
  await openTab("Club");

  expect(await screen.findByText(/^Offline · updated/)).toBeOnTheScreen();
  expect(screen.getByText("Range closed")).toBeOnTheScreen();
});

test("pull to refresh fetches the feed again", async () => {
  await openClubTab((await createClub()).email);
  const list = await screen.findByTestId("club-feed");
  const control = list.props
    .refreshControl as ReactElement<RefreshControlProps>;
  network.intercept(FEED_REQUEST, respondWith(500));

  await act(async () => control.props.onRefresh?.());

  expect(await screen.findByText(/^Offline · updated/)).toBeOnTheScreen();
});

test("opening an item from the tab marks it read", async () => {
  const club = await createClub();
  await club.publish({ title: "Range closed" });
  await openClubTab(club.email);
  const card = await findCard("Range closed");
  expect(within(card).getByLabelText("Unread")).toBeOnTheScreen();

  await press(/Range closed/);
  await press("Back");

  await waitFor(() => expect(screen.queryByLabelText("Unread")).toBeNull());
});

test("a push for an item that is not cached yet shows loading over the open item", async () => {
  const club = await createClub();
  await club.publish({ title: "Range closed" });
  const { pushGateway } = await openClubTab(club.email);
  await press(/Range closed/);
  await screen.findByRole("heading", { name: "Range closed" });
  network.intercept(FEED_REQUEST, () => new Promise(() => undefined));

  await act(async () => {
    pushGateway.pushNews("not-cached");
    pushGateway.tapLatest();
  });

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
});

test("older items are behind Show all", async () => {
  const club = await createClub();
  for (const title of ["First", "Second", "Third", "Fourth"]) {
    await club.publish({ title });
  }
  await openClubTab(club.email);
  await screen.findByText("Fourth");
  expect(screen.queryByText("First")).toBeNull();

  await press("Show all 4");

  expect(await screen.findByText("First")).toBeOnTheScreen();
});

test("markup in an item stays text", async () => {
  const title = "<b>{{count}}</b> &amp; $t(common.back)";
  const body = '<script>alert("x")</script>';
  const club = await createClub({ name: "<i>Clube</i>" });
  await club.publish({ title, body });
  await openClubTab(club.email);

  await press(/<b>/);

  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
  expect(screen.getByText(body)).toBeOnTheScreen();
  expect(screen.getByText("<i>Clube</i>")).toBeOnTheScreen();
});

test("a deactivation withdraws the open members-only item", async () => {
  const club = await createClub();
  await club.publish({ title: "General meeting", membersOnly: true });
  await openClubTab(club.email);
  await press(/Members only/);

  await club.deactivateMember();

  await screen.findByText("No longer available");
  await press("Go to Club");
  expect(await screen.findByText("Membership inactive")).toBeOnTheScreen();
});

test("Habituality switches between entities, each against its own count", async () => {
  const practiceDates = [getServerDateIn(-10), getServerDateIn(-40)];
  const club = await createClub({ practiceDates });
  const league = { name: "Liga", practiceDates, requiredSessionCount: 1 };
  await createClub(league, club.email);
  await openClubTab(club.email);

  await press(new RegExp(`Habituality, ${CLUB_NAME}`));
  expect(await screen.findByText("2 of 8 sessions")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Counts until/)).toHaveLength(2);
  await chooseOption("Club or league", "Liga");

  expect(await screen.findByText("2 of 1 session")).toBeOnTheScreen();
  expect(screen.getByText(/your count falls short on/)).toBeOnTheScreen();
});

test("a member can turn notifications on from the tab", async () => {
  const { notifications } = await openClubTab((await createClub()).email);

  await press("Turn on");

  await waitFor(() => expect(screen.queryByText("Turn on")).toBeNull());
  expect(notifications.permission).toBe("granted");
});
