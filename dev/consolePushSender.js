export const consolePushSender = {
  async send(token, title, body) {
    console.log(`\n--- Push to ${token}: ${title}\n${body}\n---`);
  },
};
