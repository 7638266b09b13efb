import type { en } from "../en";
import type { Translation } from "../translation";

import { account } from "./account";
import { attachments } from "./attachments";
import { backup } from "./backup";
import { club } from "./club";
import { common } from "./common";
import { documents } from "./documents";
import { extraction } from "./extraction";
import { firearms } from "./firearms";
import { inbox } from "./inbox";
import { lock } from "./lock";
import { plans } from "./plans";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { sync } from "./sync";

export const ptBR: Translation<typeof en> = {
  account,
  attachments,
  backup,
  club,
  common,
  documents,
  extraction,
  firearms,
  inbox,
  lock,
  plans,
  reminders,
  settings,
  sync,
};
