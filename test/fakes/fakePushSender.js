export function createFakePushSender() {
  const sentPushes = [];
  return {
    sentPushes,
    async send(token, title, body) {
      sentPushes.push({ token, title, body });
    },
  };
}
