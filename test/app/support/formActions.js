import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

// The tab bar is rendered after the header, which can have the same text.
export async function pressTab(label) {
  fireEvent.press((await screen.findAllByText(label)).at(-1));
}

// toBeChecked() does not recognise Android's native switch, whose prop is `on`.
export function isSwitchOn(label) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({ email, password }) {
  await fillField('E-mail address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function chooseLanguage(nativeName) {
  await pressButton(/^Language/);
  await pressText(nativeName);
}
