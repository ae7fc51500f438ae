import { aDevice } from '.';

export function aPhoneIn(language) {
  const device = aDevice();
  device.locale.language = () => language;

  return device;
}
