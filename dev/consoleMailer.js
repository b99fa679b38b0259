// Prints each e-mail, with its links rewritten to open in the browser preview.
export function createConsoleMailer({ publicUrl, previewUrl }) {
  return {
    async sendEmail({ to, subject, text, attachments = [] }) {
      const lines = [
        `\n--- E-mail to ${to}: ${subject}`,
        text.replaceAll(`${publicUrl}/links`, previewUrl).trim(),
        ...attachments.map(({ filename }) => `Attachment: ${filename}`),
        '---',
      ];
      console.log(lines.join('\n'));
    },
  };
}
