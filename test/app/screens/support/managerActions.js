import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createResidentFixture } from '../../../helpers/directoryFixtures';
import { createTicket } from '../../../helpers/ticketFixtures';
import { pressButton, pressOption, pressTab } from '../../support/formActions';
import { renderSignedInApp } from '../../support/renderApp';
import { server } from '../../support/server';

export const SEARCH_LABEL = 'Search by title, number or name';

// An English-reading admin, and an Italian-reading tenant of Lindenweg 4, unit 3.1.
export function createManagerFixture() {
  return createResidentFixture(server, {
    organisationFields: { managerLanguage: 'en' },
    residentFields: { phone: '0171 3920001' },
  });
}

// Has no reporter, and its English texts need no translation.
export function createPropertyTicket({ manager, property }, title, fields) {
  return createTicket(
    { ...manager, unit: { id: null, propertyId: property.id } },
    {
      title,
      originalText: 'The caretaker noticed this during the weekly round.',
      ...fields,
    },
  );
}

// Resolves with the device.
export async function openTicketList(manager) {
  const device = await renderSignedInApp(manager);
  await pressTab('Tickets');
  return device;
}

// Resolves with the device.
export async function openNewestTicket(manager) {
  const device = await openTicketList(manager);
  fireEvent.press((await screen.findAllByTestId('ticket-card'))[0]);
  await screen.findByTestId('message-list');
  return device;
}

export async function chooseOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressOption(optionName);
}

export async function chooseNativeOption(buttonName, optionName) {
  await chooseOption(buttonName, optionName);
  await pressButton('Done');
  await waitFor(() =>
    expect(screen.queryByTestId('option-picker')).not.toBeOnTheScreen(),
  );
}

export function expectTicketTitles(expectedTitles) {
  return waitFor(() => {
    const cards = screen.queryAllByTestId('ticket-card');
    expect(cards.length).toBe(expectedTitles.length);
    cards.forEach((card, index) =>
      expect(card).toHaveTextContent(expectedTitles[index], { exact: false }),
    );
  });
}

export function pullToRefreshTickets() {
  const { refreshControl } = screen.getByTestId('ticket-list').props;
  return act(() => refreshControl.props.onRefresh());
}
