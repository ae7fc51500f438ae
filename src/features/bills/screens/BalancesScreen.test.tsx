import { deletedProfile, transfersFor } from '@tapri/contract';
import { screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { aMessage, BILAL, ME } from '@test/builders';
import { aPayment, aSplit } from '@test/cards';
import { openGroup } from '@test/chats';
import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { ledgerEntryOf } from '../store/ledger';
import { BalancesScreen } from './BalancesScreen';

/** After one bill of ₹250, of which `debtor` owes `payer` half. */
function accountsOf(payer, debtor) {
  const items = [
    { profile_id: payer.id, paise: 12_500 },
    { profile_id: debtor.id, paise: -12_500 },
  ];

  return {
    items,
    transfers: transfersFor(items),
    bill_count: 1,
    upi_ids: { [BILAL.id]: 'bilal@okbank' },
    reminded_ids: [],
    counted_ids: [],
  };
}

async function openBalances(payer, debtor) {
  const scene = await openGroup(chat => chat.write(payer, null, { card: aSplit([payer, debtor]) }));
  const path = `/conversations/${scene.chat.id}`;
  scene.server.routes[`GET ${path}/accounts`] = accountsOf(payer, debtor);
  scene.server.routes[`GET ${path}/ledger`] = aList([ledgerEntryOf(scene.message)]);

  await tap('See balances');
  return { ...scene, path };
}

async function startPaying() {
  const scene = await openBalances(BILAL, ME);
  await tap('Pay');

  return scene;
}

test('Pay opens a UPI app, and records nothing until the member says that it went through', async () => {
  const { device, chat } = await startPaying();

  await tap('Open a UPI app');

  expect(device.links.open).toHaveBeenCalledWith(
    'upi://pay?pa=bilal@okbank&pn=Bilal%20Khan&am=125.00&cu=INR&tn=Tapri',
  );
  expect(screen.getByText('Did the payment go through?')).toBeVisible();
  expect(chat.messages).toHaveLength(1);
});

test('Pay always offers a QR code and Copy', async () => {
  const { device } = await startPaying();

  await tap('Copy');

  expect(device.clipboard.copy).toHaveBeenCalledWith('bilal@okbank');
  expect(screen.getByLabelText('UPI QR code for Bilal Khan')).toBeVisible();
});

test('a part that is paid offline counts at once, and is sent later', async () => {
  const { server, chat } = await startPaying();
  server.goDown();

  await fillIn('Amount', '100');
  await tap("I've already paid");
  expect(screen.getByText('You owe ₹25')).toBeVisible();
  server.comeBack();
  await wait();

  expect(chat.messages[0].card).toEqual(aPayment(ME, BILAL, 10_000));
});

test('a payment stays counted, once, before the balances are fetched again', async () => {
  await startPaying();

  await tap("I've already paid");
  await wait();

  expect(screen.getByText('All square')).toBeVisible();
});

test("a bill of the member's own does not hide one that came while Balances was closed", async () => {
  const { server, chat, path } = await openBalances(BILAL, ME);
  await tap('Back');
  server.routes[`GET ${path}/accounts`].bill_count = 3;
  server.socket.push('balances.changed', { conversation_id: chat.id });
  await tap('Attach');
  await tap('Split a bill');
  await fillIn('Total', '300');
  await fillIn('What was it for?', 'Chai');
  await tap('Send split');

  await tap('See balances');

  expect(screen.getByText('Goa Plan · 3 bills')).toBeVisible();
});

test('a payment whose acknowledgement was lost is listed once', async () => {
  const { server, chat, path } = await startPaying();
  server.socket.handlers['message.send'] = ({ client_id, card }) => {
    const stored = ledgerEntryOf(aMessage({ sender_id: ME.id, card }));

    server.routes[`GET ${path}/ledger`] = aList([{ ...stored, client_id }]);
    server.socket.push('balances.changed', { conversation_id: chat.id });
    return new Promise(() => {});
  };

  await tap("I've already paid");
  await wait();

  expect(screen.getAllByText('Payment · ₹125')).toHaveLength(1);
});

test('a payment that was refused says why', async () => {
  const { server } = await startPaying();
  server.socket.handlers['message.send'] = () => Promise.reject(new ApiError('member_unavailable'));

  await tap("I've already paid");
  await wait();

  expect(screen.getByText("This person isn't available.")).toBeVisible();
});

describe('a direct chat that takes no message', () => {
  async function showBalancesWith(peer, accounts, routes?) {
    const server = aServer(routes);
    const { id } = server.addChat(peer);
    server.routes[`GET /conversations/${id}/accounts`] = accounts;
    server.routes[`GET /conversations/${id}/ledger`] = aList();

    await renderAlone(BalancesScreen, { server, params: { conversationId: id } });
    await wait();
  }

  test('offers nothing to record with a deleted account', async () => {
    await showBalancesWith(deletedProfile(BILAL.id), accountsOf(BILAL, ME));

    expect(screen.queryByRole('button', { name: /Pay|Split a bill/ })).toBeNull();
    expect(screen.getByText(/This account has been deleted/)).toBeVisible();
  });

  test('offers no reminder to someone whom the member blocked', async () => {
    await showBalancesWith(BILAL, accountsOf(ME, BILAL), { 'GET /blocks': aList([BILAL]) });

    expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
    expect(screen.getByText(/You blocked Bilal Khan/)).toBeVisible();
  });
});

test('a payee records cash', async () => {
  const { chat } = await openBalances(ME, BILAL);

  await tap(/₹125 from Bilal/);
  await tap('Record payment');

  expect(chat.messages[0].card).toEqual(aPayment(BILAL, ME, 12_500));
});

test('a reminder that waits to go cannot be sent again', async () => {
  const { server } = await openBalances(ME, BILAL);
  server.goDown();

  await tap('Remind');

  expect(screen.getByRole('button', { name: 'Reminded' })).toBeDisabled();
});

test('a reminder that was refused does not count as given', async () => {
  const { server } = await openBalances(ME, BILAL);
  server.socket.handlers['message.send'] = () => Promise.reject(new ApiError('not_owed'));

  await tap('Remind');

  expect(screen.getByRole('button', { name: 'Remind' })).toBeEnabled();
});

test('a payee gives their UPI ID', async () => {
  const { server, path } = await openBalances(ME, BILAL);

  await tap(/Your UPI ID/);
  await fillIn('Your UPI ID', 'Asha@OKBank');
  await tap('Save');

  expect(server.received(`PUT ${path}/upi-id`)).toEqual([{ upi_id: 'asha@okbank' }]);
});

test('a bill that is cancelled offline leaves the balance at once', async () => {
  const { server } = await openBalances(ME, BILAL);
  server.goDown();

  await tap(/You paid ₹250/);
  await tap('Cancel bill');
  await wait();
  await tap('Cancel bill');
  await wait();

  expect(screen.getByText('All square')).toBeVisible();
});

test("a bill's card stays cancelled while its chat catches up", async () => {
  const { server, path, message } = await openBalances(ME, BILAL);
  server.routes[`DELETE ${path}/ledger/${message.id}`] = {};
  server.routes['POST /catch-up'] = () => new Promise(() => {});
  await tap('Back');

  await tap(/₹250 · Auto/);
  await tap('Cancel bill');
  await wait();
  await tap('Cancel bill');
  await wait();

  expect(screen.getByText('Cancelled')).toBeVisible();
});

test('someone who only has a share is not offered to cancel', async () => {
  await openBalances(BILAL, ME);

  await tap(/Bilal Khan paid ₹250/);

  expect(screen.getByText(/Bilal Khan added this on/)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel bill')).toBeNull();
});
