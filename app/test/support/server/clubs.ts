import axios from "axios";

import type { Services } from "@/app/createServices";
import { addDays, toCalendarDate } from "@/common/dates/calendarDate";

import {
  createFakePlatform,
  type FakePlatform,
} from "../../fakes/createFakePlatform";
import { openApp } from "../renderApp";

import { createEmail, getServerUrl, postToServer, signIn } from "./testServer";

export const CLUB_NAME = "Clube Serra Azul";
export const PISTOL = {
  type: "pistol",
  make: "Taurus",
  model: "G3",
  serial: "ACB482913",
};
export const RIFLE = {
  type: "long",
  make: "CBC",
  model: "7022",
  serial: "EVH4471902",
};

/** Relative to the real date, which the server uses. */
export const getServerDateIn = (dayCount: number) =>
  addDays(toCalendarDate(Date.now()), dayCount);

/** A partner club with one member on the test server, and what its staff can do. */
export async function createClub(values: object = {}, email = createEmail()) {
  const { entityId, firearmIds } = await postToServer<{
    entityId: string;
    firearmIds: string[];
  }>("/dev/clubs", { name: CLUB_NAME, memberEmail: email, ...values });
  const clubPath = `/dev/clubs/${entityId}`;
  const memberPath = `${clubPath}/members/${email}`;
  const baseURL = await getServerUrl();
  const firstFirearmPath = `/dev/clubs/firearms/${firearmIds[0]}`;
  return {
    email,
    entityId,
    firearmIds,
    publish: async (item: object) =>
      (await postToServer<{ id: string }>(`${clubPath}/news`, item)).id,
    recordPractice: (date: string) =>
      postToServer(`${memberPath}/practice`, { date }),
    deactivateMember: () =>
      axios.patch(memberPath, { active: false }, { baseURL }),
    editFirstFirearm: (fields: object) =>
      axios.patch(firstFirearmPath, fields, { baseURL }),
    removeFirstFirearm: () => axios.delete(firstFirearmPath, { baseURL }),
  };
}

/** A phone on the real clock, whose API is the test server or a proxy to it. */
export async function createOnlinePlatform(
  apiUrl?: string,
): Promise<FakePlatform> {
  const platform = createFakePlatform();
  platform.apiUrl = apiUrl ?? (await getServerUrl());
  return platform;
}

export async function signInAndSync(
  { account, sync }: Services,
  email: string,
): Promise<void> {
  await signIn(account, email);
  await sync.syncNow();
}

/** Opens Home on a phone that has signed in and synced once. */
export async function openAppAs(
  email: string,
  platform?: FakePlatform,
): Promise<FakePlatform> {
  return openApp(
    (services) => signInAndSync(services, email),
    platform ?? (await createOnlinePlatform()),
  );
}
