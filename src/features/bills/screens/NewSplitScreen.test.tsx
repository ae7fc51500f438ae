import { amountOf } from '@tapri/contract';
import { screen } from '@testing-library/react-native';

import { BILAL, ME } from '@test/builders';
import { CHITRA, openGroup } from '@test/chats';
import { fillIn, tap } from '@test/render';

async function openForm() {
  await tap('Attach');
  await tap('Split a bill');
}

async function fillInSplit(amount = '300', upiId = ' Asha@OKBank ') {
  const { chat } = await openGroup(({ write }) => write(BILAL, 'who paid?'));
  await openForm();
  await fillIn('Total', amount);
  await fillIn('What was it for?', 'Auto');
  await fillIn('Your UPI ID', upiId);

  return chat;
}

const rupeesSentIn = ({ messages }) =>
  [ME, BILAL, CHITRA].map(({ id }) => amountOf(messages[0].card.shares, id) / 100);

test("a bill's card shows the reader's share", async () => {
  await fillInSplit();

  await tap('Send split');

  expect(screen.getByText('Your share is ₹100')).toBeVisible();
});

test('someone who is left out has no share', async () => {
  const chat = await fillInSplit();

  await tap(/Chitra/, 'checkbox');
  await tap('Send split');

  expect(rupeesSentIn(chat)).toEqual([150, 150, 0]);
});

test('a bill is divided by shares', async () => {
  const chat = await fillInSplit();

  await tap('By shares', 'radio');
  await fillIn('Shares for Bilal Khan', '2');
  await fillIn('Shares for Chitra Nair', '0');
  await tap('Send split');

  expect(rupeesSentIn(chat)).toEqual([100, 200, 0]);
});

test.each([
  ['179.50', 'The amounts are ₹120.50 short of the total.'],
  ['350', 'The amounts are ₹50 over the total.'],
])('an exact bill of ₹300 that adds up to ₹%s says by how much', async (typed, reason) => {
  await fillInSplit();

  await tap('By amounts', 'radio');
  await fillIn('Amount for Bilal Khan', typed);

  expect(screen.getByText(reason)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send split' })).toBeDisabled();
});

test("a bill that another paid leaves out the sender's UPI ID", async () => {
  const chat = await fillInSplit();

  await tap('Paid by: You');
  await tap('Bilal Khan');
  await tap('Send split');

  expect(chat.messages[0].card).toEqual({
    kind: 'split',
    title: 'Auto',
    paid_by: BILAL.id,
    shares: expect.any(Array),
  });
});

test('a split needs someone other than its payer', async () => {
  await fillInSplit();

  await tap(/Chitra/, 'checkbox');
  await tap(/Bilal/, 'checkbox');

  expect(screen.getByText('Pick someone to split it with.')).toBeVisible();
});

test.each([
  ['2', 'asha@okbank', 'Each share must be at least ₹1.'],
  ['250', '9876543210', 'Enter a UPI ID, such as name@bank.'],
])('₹%s to %s is refused with its reason', async (amount, upiId, reason) => {
  await fillInSplit(amount, upiId);

  await tap('Send split');

  expect(screen.getByText(reason)).toBeVisible();
});

test('the next split remembers the UPI ID', async () => {
  await fillInSplit();
  await tap('Send split');

  await openForm();

  expect(screen.getByLabelText('Your UPI ID')).toHaveDisplayValue('asha@okbank');
});
