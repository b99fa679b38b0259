import nodemailer from 'nodemailer';

// Together well under the job timeout, so a hung server fails the attempt and
// its socket is closed before the retry.
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 20_000;

// sendEmail takes { to, subject, text, html, replyTo?, attachments? } in
// nodemailer's format, and rejects unless the SMTP server accepts the e-mail.
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      // Covers the DNS lookup and the greeting too.
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
    // Auto-Submitted suppresses out-of-office replies (RFC 3834).
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return { sendEmail: email => transport.sendMail(email) };
}
