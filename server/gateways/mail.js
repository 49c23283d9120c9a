import {createTransport} from 'nodemailer';

// Left alone, nodemailer waits ten minutes for a server that has stalled.
const TIMEOUT_MS = 10_000;

/** Sends e-mail through the SMTP server that the settings name. */
export function createMailGateway({smtpUrl, mailFrom}) {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({to, subject, text}) {
      await transport.sendMail({
        from: mailFrom,
        to: {address: to},
        subject,
        text,
        // So that out-of-office replies are not sent back.
        headers: {'Auto-Submitted': 'auto-generated'},
      });
    },
  };
}
