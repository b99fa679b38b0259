import { MAX_DOCUMENT_BYTES } from '@domelda/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { getItems } from '../../helpers/apiClient';
import {
  createManager,
  createResident,
  createResidentFixture,
} from '../../helpers/directoryFixtures';
import { createDocument } from '../../helpers/mediaFixtures';
import { failRequests, restoreRequests } from '../support/failRequests';
import {
  fillField,
  isSwitchOn,
  pressButton,
  pressText,
} from '../support/formActions';
import { server } from '../support/server';
import { openScreen } from './support/documentActions';

async function createManagerFixture() {
  const fixture = await createResidentFixture(server);
  const manager = await createManager(fixture.organisation, { language: 'en' });
  return { ...fixture, manager };
}

// Resolves with the device's controls.
async function openUploadForm(manager) {
  const device = await openScreen(manager, 'Documents');
  await pressText('Upload document');
  return device.controls;
}

// Resolves when the field shows the file's size, or that it is too large.
async function chooseFile(controls, file) {
  controls.setNextDocument(file);
  await pressButton(/^File,/);
  await screen.findByText(/^\d+ KB$|too large/);
}

async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function chooseUnit() {
  await chooseOption('Unit');
  await pressButton(/^Unit,/);
  await chooseOption(/3\.1/);
}

// Resolves with the documents on the server.
async function submitUpload(manager) {
  await pressButton('Upload');
  await screen.findByText('The document has been uploaded.');
  return getItems(manager.client.get('/documents'));
}

test('a PDF is uploaded for a unit under its own file name', async () => {
  const { manager, unit } = await createManagerFixture();
  const controls = await openUploadForm(manager);
  const fileName = 'Abrechnung Müller 100%.pdf';

  await chooseFile(controls, controls.createPdf({ name: fileName }));
  await chooseUnit();

  expect(await submitUpload(manager)).toMatchObject([
    {
      title: 'Abrechnung Müller 100%',
      fileName,
      scope: 'unit',
      scopeId: unit.id,
      ownersOnly: false,
    },
  ]);
});

test('an empty form marks the file, title and property as required', async () => {
  const { manager } = await createManagerFixture();
  await openUploadForm(manager);

  await pressButton('Upload');

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

test('a file over 20 MB is refused when it is picked', async () => {
  const { manager } = await createManagerFixture();
  const controls = await openUploadForm(manager);

  await chooseFile(
    controls,
    controls.createPdf({ sizeBytes: MAX_DOCUMENT_BYTES + 1 }),
  );

  expect(await screen.findByText(/too large.*20 MB/)).toBeOnTheScreen();
  expect(screen.queryByText('document.pdf')).toBeNull();
});

test('a HEIC image is uploaded as a JPEG', async () => {
  const { manager } = await createManagerFixture();
  const controls = await openUploadForm(manager);

  await chooseFile(
    controls,
    controls.createPhoto({ name: 'Floor plan.HEIC', type: 'image/heic' }),
  );
  await chooseOption('All properties');

  expect(await submitUpload(manager)).toMatchObject([
    { fileName: 'Floor plan.jpg', mimeType: 'image/jpeg' },
  ]);
});

test('"Owners only" turns on for a unit that has an owner', async () => {
  const { manager, organisation, unit } = await createManagerFixture();
  await createResident(organisation, unit, { isOwner: true });
  await openUploadForm(manager);

  await chooseUnit();

  expect(
    await screen.findByText(
      /the owners of Lindenweg 4 · 3\.1\. Tenants will not see it/,
    ),
  ).toBeOnTheScreen();
  expect(isSwitchOn('Owners only')).toBe(true);
});

test('"Owners only" stays on when the manager set it before the scope', async () => {
  const { manager } = await createManagerFixture();
  await openUploadForm(manager);
  await pressText('Owners only');

  await chooseUnit();

  expect(await screen.findByText(/Tenants will not see it/)).toBeOnTheScreen();
});

test('a failed upload keeps the form for a second attempt', async () => {
  const { manager } = await createManagerFixture();
  const controls = await openUploadForm(manager);
  await fillField('Title', 'House rules');
  await screen.findByDisplayValue('House rules');
  await chooseFile(controls, controls.createPdf());
  await chooseOption('All properties');
  failRequests(/^POST \/media/);
  await pressButton('Upload');
  await screen.findByText(/cannot be reached/);

  restoreRequests();

  expect(await submitUpload(manager)).toMatchObject([{ title: 'House rules' }]);
});

test('a document is deleted after a confirmation', async () => {
  const { manager } = await createManagerFixture();
  await createDocument(manager, { title: 'House rules' });
  await openScreen(manager, 'Documents');

  await pressButton('Delete House rules');
  await pressButton('Delete');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
