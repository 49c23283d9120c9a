import {createTransport} from 'nodemailer';

// Left alone, nodemailer waits ten minutes for a server that has stalled.
const TIMEOUT_MS = 10_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Sends e-mail through the SMTP server that the settings name. */
export function createMailGateway({smtpUrl, mailFrom}) {
  const {password, hostname} = new URL(smtpUrl);
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise a server that offers no STARTTLS is sent the password in the clear.
    requireTLS: Boolean(password) && !LOOPBACK.includes(hostname),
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
