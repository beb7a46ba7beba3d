import { createTransport } from "nodemailer";

import { membershipOf } from "../../../test/support/organisation";

/** Sends a person's mail to their inbound address over real SMTP, and gives the listener's reply code. */
export async function sendMail(server, person, mail, transport = {}) {
  const port = server.backend.dependencies.settings.INBOUND_SMTP_PORT;
  const to = mail.to ?? (await membershipOf(person)).inboundAddress;
  const { response } = await createTransport({ host: "127.0.0.1", port, ...transport })
    .sendMail({ from: { name: person.name, address: person.email }, subject: "My week", ...mail, to })
    .catch((error) => (error.response ? error : Promise.reject(error)));
  return Number.parseInt(response, 10);
}
