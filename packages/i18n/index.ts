import { createInstance, type i18n as I18n } from "i18next";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n: I18n = createInstance();

i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the mail templates escape what they render.
  interpolation: { escapeValue: false },
});

/** For code outside components: the server, mail, schemas. Components call `useTranslation`. */
export const t = i18n.t;
