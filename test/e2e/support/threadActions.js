import { openApp } from './openApp.js';

export function openThread(user, threadId, contextOptions) {
  return openApp({
    user,
    link: `domelda://threads/${threadId}`,
    ...contextOptions,
  });
}

export async function typeAndSend(app, text) {
  await app.getField('threads:composer.label').fill(text);
  await app.getButton('threads:composer.send').click();
}
