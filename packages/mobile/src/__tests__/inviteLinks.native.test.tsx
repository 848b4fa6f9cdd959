// An invite points the phone app at its firm's server, whoever is signed in.
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, settle } from '../../jest/renderApp';
import { driver } from '../../jest/sampleDay';

const SERVER = 'https://other.example';
const EMAIL = 'new+van@example.com';
const QUERY = `email=${encodeURIComponent(EMAIL)}`;
const answers = { '/health': { product: 'vanward' } };

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

it('follows the link once the last driver has signed out', async () => {
  await renderApp(`/join?server=${SERVER}&${QUERY}`, {
    member: driver,
    answers,
  });
  await press('Switch account');
  expect(screen.getByLabelText('Server address').props.value).toBe(SERVER);
  await press('Connect');

  expect(screen.getByText(SERVER)).toBeTruthy();
  expect(screen.getByLabelText('E-mail address').props.value).toBe(EMAIL);
});

it('takes the server and the e-mail address from a pasted link', async () => {
  await renderApp('/sign-in', { answers });
  await press(/^Change server/);
  fireEvent.changeText(
    screen.getByLabelText('Server address'),
    `${SERVER}/sign-in?${QUERY}`
  );
  await press('Connect');

  expect(screen.getByText(SERVER)).toBeTruthy();
  expect(screen.getByLabelText('E-mail address').props.value).toBe(EMAIL);
});
