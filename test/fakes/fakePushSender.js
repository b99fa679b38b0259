export function createFakePushSender() {
  const sentPushes = [];
  return {
    sentPushes,
    async send(token, title, body, link) {
      sentPushes.push({ token, title, body, link });
    },
  };
}
