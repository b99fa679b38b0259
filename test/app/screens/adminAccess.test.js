import { screen } from '@testing-library/react-native';
import {
  createManager,
  createProvider,
  createProviderUser,
} from '../../helpers/directoryFixtures';
import {
  createEnglishOrganisation,
  openFromMoreTab,
} from './support/adminActions';

describe('a manager who is not an admin', () => {
  test('has no link to the administration screens', async () => {
    const manager = await createManager(await createEnglishOrganisation());

    await openFromMoreTab(manager);

    await screen.findByRole('button', { name: 'Providers' });
    expect(
      screen.queryAllByRole('button', {
        name: /^(Properties|Team|Organisation)$/,
      }),
    ).toHaveLength(0);
  });

  test('cannot add a provider', async () => {
    const manager = await createManager(await createEnglishOrganisation());

    await openFromMoreTab(manager, 'Providers');

    await screen.findByText('No providers yet');
    expect(screen.queryAllByRole('button', { name: /^Add/ })).toHaveLength(0);
  });

  test('cannot manage a provider or its users', async () => {
    const organisation = await createEnglishOrganisation();
    const manager = await createManager(organisation);
    await createProviderUser(organisation, await createProvider(organisation));

    await openFromMoreTab(manager, 'Providers', 'Nowak Sanitär');

    await screen.findByText('Piotr Nowak');
    expect(
      screen.queryAllByRole('button', {
        name: /More actions|Invite user|Piotr Nowak/,
      }),
    ).toHaveLength(0);
  });
});
