import AddressBook from 'react-native-contacts';

import type { Contacts } from '@shared/device/types';

/** Ask for the permission first: without it the library crashes on Android. */
export const contacts: Contacts = {
  async readPhoneNumbers() {
    const people = await AddressBook.getAllWithoutPhotos();

    return people.flatMap(person => person.phoneNumbers.map(phone => phone.number));
  },
};
