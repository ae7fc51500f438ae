import { press, tap } from './steps';

export async function pickPlace(phone, button: string | RegExp, typed: string, result: RegExp) {
  await tap(phone, button);
  await phone.getByRole('searchbox').fill(typed);
  await press(phone.getByRole('dialog').getByRole('button', { name: result }).first());
}
