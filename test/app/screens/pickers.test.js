import { DEFAULT_PAGE_SIZE } from '@domelda/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProperty } from '../../helpers/directoryFixtures';
import { fillField, pressButton, pressOption } from '../support/formActions';
import { createManagerFixture, openTicketList } from './support/managerActions';

function getListedNames() {
  return screen.getByTestId('picker-list').props.data.map(({ name }) => name);
}

// Opens a property picker in which Lindenweg 4 is on the second page.
beforeEach(async () => {
  const { organisation, manager } = await createManagerFixture();
  for (let number = 1; number <= DEFAULT_PAGE_SIZE; number += 1) {
    await createProperty(organisation, { name: `Am Park ${number}` });
  }
  await openTicketList(manager);
  await pressButton('Property');
  await screen.findByText('Am Park 1');
});

test('a search finds a record that is not on the first page', async () => {
  await fillField('Search', 'linden');

  await pressOption('Lindenweg 4');

  expect(
    await screen.findByLabelText('Property, Lindenweg 4'),
  ).toBeOnTheScreen();
});

test('the second page loads at the end of the list', async () => {
  expect(getListedNames()).not.toContain('Lindenweg 4');

  fireEvent(screen.getByTestId('picker-list'), 'endReached');

  await waitFor(() => expect(getListedNames()).toContain('Lindenweg 4'));
});
