import { createPropertySchema } from '@domelda/domain';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import AppText from '../../src/components/common/AppText';
import Button from '../../src/components/common/Button';
import FormSheet from '../../src/components/common/FormSheet';
import FormTextField from '../../src/components/common/FormTextField';
import PagedList from '../../src/components/common/PagedList';
import { showSuccessToast } from '../../src/components/common/toast';
import ToastHost from '../../src/components/common/ToastHost';
import ServicesProvider from '../../src/components/ServicesProvider';
import { useForm } from '../../src/hooks/useForm';
import { createFakeDevice } from '../fakes/fakeDevice';
import { fillField, pressButton } from './support/formActions';
import { server } from './support/server';

function renderComponent(element, deviceOptions) {
  render(
    <ServicesProvider
      device={createFakeDevice(deviceOptions)}
      apiUrl={server.url}
    >
      {element}
      <ToastHost />
    </ServicesProvider>,
  );
}

describe('Button', () => {
  test('ignores a second tap while its action is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderComponent(<Button label="Send" onPress={onPress} />);

    await pressButton('Send');
    await pressButton('Send');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('offers a retry when its action times out', async () => {
    const onPress = jest
      .fn()
      .mockRejectedValueOnce({ code: 'timeout', isRetryable: true });
    renderComponent(<Button label="Send" onPress={onPress} />);

    await pressButton('Send');
    await pressButton('Try again');

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('with requiresNetwork is disabled offline and says why', async () => {
    renderComponent(<Button requiresNetwork label="Send" />, {
      isOnline: false,
    });

    await screen.findByText('Needs an internet connection');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('FormSheet', () => {
  const NameSheet = ({ onSubmit }) => {
    const [isOpen, setIsOpen] = useState(true);
    const form = useForm({
      schema: createPropertySchema,
      initialValues: { name: '' },
      onSubmit: async values => {
        await onSubmit(values);
        setIsOpen(false);
      },
    });
    return isOpen ? (
      <FormSheet title="Property" form={form} onClose={() => setIsOpen(false)}>
        <FormTextField form={form} name="name" label="Name" />
      </FormSheet>
    ) : (
      <AppText>Closed</AppText>
    );
  };

  async function submitName(name, onSubmit) {
    renderComponent(<NameSheet onSubmit={onSubmit} />);
    await fillField('Name', name);
    await pressButton('Save');
  }

  test('submits normalized values', async () => {
    const onSubmit = jest.fn();

    await submitName(' Lindenweg  4 ', onSubmit);

    await waitFor(() =>
      expect(onSubmit).toHaveBeenCalledWith({ name: 'Lindenweg 4' }),
    );
  });

  test("shows the server's field error and keeps the text", async () => {
    const error = {
      code: 'invalid_input',
      fields: { name: { code: 'duplicate' } },
    };

    await submitName('Lindenweg 4', () => Promise.reject(error));

    await screen.findByText('This already exists.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lindenweg 4');
  });

  test("asks before Android's back button discards typed text", async () => {
    renderComponent(<NameSheet />);
    await fillField('Name', 'Lindenweg 4');

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps its toast visible after closing', async () => {
    await submitName('Lindenweg 4', () => showSuccessToast('Saved'));

    await screen.findByText('Closed');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  const FAILED_QUERY = { isError: true, error: { code: 'timeout' } };

  function renderList(query, deviceOptions) {
    renderComponent(
      <PagedList
        query={{ items: [], ...query }}
        renderItem={({ item }) => <AppText>{item.id}</AppText>}
      />,
      deviceOptions,
    );
  }

  test('offers a retry after an error', async () => {
    const refetch = jest.fn();
    renderList({ ...FAILED_QUERY, refetch });

    await pressButton('Try again');

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('shows no error state while it has cached items', async () => {
    renderList({ ...FAILED_QUERY, items: [{ id: 'cached' }] });

    await screen.findByText('cached');

    expect(screen.queryByText('This could not be loaded')).toBeNull();
  });

  test('says that nothing is saved when offline without a cache', async () => {
    renderList({ isPending: true }, { isOnline: false });

    expect(
      await screen.findByText(/not saved on your device/),
    ).toBeOnTheScreen();
  });
});
