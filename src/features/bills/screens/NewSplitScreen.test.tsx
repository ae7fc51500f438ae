import { screen } from '@testing-library/react-native';

import { BILAL, ME } from '@test/builders';
import { aSplit } from '@test/cards';
import { CHITRA, openGroup } from '@test/chats';
import { fillIn, tap } from '@test/render';

async function openForm() {
  await tap('Attach');
  await tap('Split a bill');
}

async function fillInSplit(amount = '250', upiId = ' Asha@OKBank ') {
  const shown = await openGroup(chat => chat.write(BILAL, 'who paid?'));
  await openForm();
  await fillIn('Total you paid', amount);
  await fillIn('What was it for?', 'Auto');
  await fillIn('Your UPI ID', upiId);

  return shown;
}

const openSplit = (people, fields) =>
  openGroup(chat => chat.write(BILAL, null, { card: aSplit(people, fields) }));

test('the sender takes the odd rupee of a split between everyone', async () => {
  const { chat } = await fillInSplit();

  await tap('Send split');

  expect(chat.messages[0].card).toEqual(aSplit([ME, BILAL, CHITRA]));
  expect(screen.getByText('₹250 split 3 ways')).toBeVisible();
});

test('someone who is left out has no share', async () => {
  const { chat } = await fillInSplit();

  await tap(/Chitra/, 'checkbox');
  await tap('Send split');

  expect(chat.messages[0].card).toEqual(aSplit([ME, BILAL]));
});

test('a split needs someone other than its sender', async () => {
  await fillInSplit();

  await tap(/Chitra/, 'checkbox');
  await tap(/Bilal/, 'checkbox');
  await tap('Send split');

  expect(screen.getByText('Pick someone to split it with.')).toBeOnTheScreen();
});

test.each([
  ['2', 'asha@okbank', 'Each share must be at least ₹1.'],
  ['250', '9876543210', 'Enter a UPI ID, such as name@bank.'],
])('₹%s to %s is refused beside its field', async (amount, upiId, reason) => {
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

test("Pay opens a UPI app with the member's own share, and the title stays text", async () => {
  const { device } = await openSplit([BILAL, ME, CHITRA], { title: 'Chai &am=1 #2' });

  await tap('Pay ₹83');

  expect(device.links.open).toHaveBeenCalledWith(
    'upi://pay?pa=asha@okbank&pn=Bilal%20Khan&am=83.00&cu=INR&tn=Chai%20%26am%3D1%20%232',
  );
});

test('without a UPI app, Pay copies the UPI ID', async () => {
  const { device } = await openSplit([BILAL, ME]);
  device.links.open.mockRejectedValue(new Error('No app'));

  await tap('Pay ₹125');

  expect(device.clipboard.copy).toHaveBeenCalledWith('asha@okbank');
});

test('a share that is marked as paid no longer asks for payment', async () => {
  const { message } = await openSplit([BILAL, ME]);

  await tap('Mark as paid');

  expect(message.responses).toMatchObject([{ profile_id: ME.id, paid: true }]);
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test('someone without a share has nothing to pay', async () => {
  await openSplit([BILAL, CHITRA]);

  expect(screen.getByText(/Tapri moves no money/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Pay|^Mark/ })).toBeNull();
});
