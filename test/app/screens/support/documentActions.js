import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, pressText } from '../../support/formActions';
import { renderSignedInApp } from '../../support/renderApp';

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
  await pressText(title);
  return screen.findByTestId('pdf-view');
}
