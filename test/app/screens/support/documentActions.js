import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/formActions';
import { renderSignedInApp } from '../../support/renderApp';

export async function pressTab(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

// Opens a resident's or provider's tab, or the row of that name under a
// manager's More tab. Resolves with the device.
export async function openScreen(user, label, options) {
  const device = await renderSignedInApp(user, options);
  if (user.role === 'manager') {
    await pressTab('More');
    await pressButton(new RegExp(label));
  } else {
    await pressTab(label);
  }
  return device;
}

// Resolves with the PDF view.
export async function openPdf(title) {
  fireEvent.press(await screen.findByText(title));
  return screen.findByTestId('pdf-view');
}

// toBeChecked() does not recognise Android's native switch, whose prop is `on`.
export function isSwitchOn(label) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}
