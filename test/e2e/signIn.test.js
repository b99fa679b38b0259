import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createResident,
  createResidentFixture,
} from '../helpers/directoryFixtures.js';
import { assertVisible } from './support/assertions.js';
import { openApp, server } from './support/openApp.js';

test('a resident who signs in with a password gets the resident tabs', async () => {
  const { resident } = await createResidentFixture(server);
  const app = await openApp({ language: resident.language });

  await app.signIn(resident);

  await assertVisible(app.getTab('tabs.home'));
});

test('a restart without a network keeps the user signed in', async () => {
  const { manager } = await createResidentFixture(server);
  const app = await openApp({ user: manager });
  await app.setOffline(true);

  await app.restartApp();

  await assertVisible(app.getTab('tabs.dashboard'));
});

test('the tabs of an Arabic reader run from right to left', async () => {
  const { organisation, unit } = await createResidentFixture(server);
  const resident = await createResident(organisation, unit, { language: 'ar' });

  const app = await openApp({ user: resident });

  const firstTabBox = await app.getTab('tabs.home').boundingBox();
  const lastTabBox = await app.getTab('tabs.settings').boundingBox();
  assert.ok(firstTabBox.x > lastTabBox.x);
});
