import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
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
  fireEvent.press(await screen.findByText(nativeName));
}
