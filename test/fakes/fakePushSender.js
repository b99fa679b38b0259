// A push to a token in failingTokens is rejected.
export function createFakePushSender() {
  const sentPushes = [];
  const failingTokens = new Set();
  return {
    sentPushes,
    failingTokens,
    async send(token, title, body, link) {
      if (failingTokens.has(token)) {
        throw new Error('The fake push sender rejects this token');
      }
      sentPushes.push({ token, title, body, link });
    },
  };
}
