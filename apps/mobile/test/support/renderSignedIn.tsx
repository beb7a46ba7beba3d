import { i18n } from "@quarterbeat/i18n";
import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import { ServicesContext } from "../../src/services/services";
import { SignedInScope } from "../../src/session/SignedInScope";
import { useSessionStore } from "../../src/session/sessionStore";
import { advanceTime, emitModalShow } from "./steps";

/** Signs in on `phone`, and renders `element` in that session instead of the app's screens. */
export async function renderSignedIn(phone, element) {
  await phone.launchSignedIn();
  phone.quitApp();
  const { network, push, crashes } = phone;
  render(
    <ServicesContext value={{ version: "1", network, push, crashes }}>
      <I18nextProvider i18n={i18n}>
        <SignedInScope session={useSessionStore.getState().session}>{element}</SignedInScope>
      </I18nextProvider>
    </ServicesContext>,
  );
  await advanceTime();
  emitModalShow();
}
