import type { Translations } from "../pt-BR";
import { account } from "./account";
import { assemblies } from "./assemblies";
import { auth } from "./auth";
import { bids } from "./bids";
import { common } from "./common";
import { details } from "./details";
import { errors } from "./errors";
import { fields } from "./fields";
import { formats } from "./formats";
import { home } from "./home";
import { lock } from "./lock";
import { portfolio } from "./portfolio";
import { preferences } from "./preferences";
import { reminders } from "./reminders";
import { reservations } from "./reservations";
import { sales } from "./sales";
import { slips } from "./slips";
import { statement } from "./statement";
import { validation } from "./validation";

export const en: Translations = {
  account,
  assemblies,
  auth,
  bids,
  common,
  details,
  errors,
  fields,
  formats,
  home,
  lock,
  portfolio,
  preferences,
  reminders,
  reservations,
  sales,
  slips,
  statement,
  validation,
};
