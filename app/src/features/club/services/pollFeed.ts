import type { TFunction } from "i18next";

import { createApiClient } from "@/api/apiClient";
import { createI18n, resolveLanguage } from "@/common/i18n/createI18n";
import type { Notice } from "@/features/inbox/domain/notice";
import { loadPreferences } from "@/features/settings/services/preferences";
import type { NotificationContent } from "@/platform/notifications";
import type { Platform } from "@/platform/platform";

import { listNewNotices } from "../domain/clubNotices";

import { fetchFeed } from "./fetchFeed";
import { loadPollState, savePollState } from "./pollState";

/** The text shows on the lock screen, so it quotes no headline and names no club. */
function createNotification(
  t: TFunction,
  { target, targetId }: Notice,
  noticeCount: number,
): NotificationContent {
  return {
    title: t("club.push.title", { count: noticeCount }),
    body: t("club.push.body"),
    link: noticeCount === 1 ? { target, targetId } : { target: "inbox" },
  };
}

/** One run of the background task. It posts at most one notification and never opens the database. */
export async function pollFeed(platform: Platform): Promise<void> {
  const { keyValueStore, notifications, device } = platform;
  const api = createApiClient(platform);
  const session = await api.getSession();
  const state = await loadPollState(keyValueStore);
  if (!state || state.userId !== session?.user.id) return;

  const version = await fetchFeed(api, state.etag);
  if (!version) return;

  const notices = listNewNotices(version.feed, state.watermarks);
  if (notices[0]) {
    const { language } = (await loadPreferences(keyValueStore)).getState();
    const { t } = createI18n(
      resolveLanguage(language, device.getLanguageTag()),
    );
    await notifications.present(
      createNotification(t, notices[0], notices.length),
    );
  }
  await savePollState(keyValueStore, state.userId, version);
}
