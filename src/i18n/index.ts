import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { alerts } from "./en/alerts";
import { auth } from "./en/auth";
import { common } from "./en/common";
import { devices } from "./en/devices";
import { errors } from "./en/errors";
import { fences } from "./en/fences";
import { health } from "./en/health";
import { history } from "./en/history";
import { map } from "./en/map";
import { safetyCheck } from "./en/safetyCheck";
import { settings } from "./en/settings";
import { sharing } from "./en/sharing";

const translation = {
  alerts,
  auth,
  common,
  devices,
  errors,
  fences,
  health,
  history,
  map,
  safetyCheck,
  settings,
  sharing,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});
