/** The sample members. Each signs in like anyone else, with a code from the dev inbox. */
export const TEST_LOGINS = {
  aarav: { display_name: 'Aarav Shah', identifier: '+919000000001' },
  meera: { display_name: 'Meera Iyer', identifier: '+919000000002' },
  zoya: { display_name: 'Zoya Khan', identifier: '+919000000003' },
  rohan: { display_name: 'रोहन', identifier: '+919000000004' },
  kabir: { display_name: 'Kabir Singh', identifier: '+919000000005' },
  nisha: { display_name: 'Nisha (moderator)', identifier: '+919000000006' },
  anna: { display_name: "Anna D'Souza", identifier: 'anna@example.com' },
};

export type SampleHandle = keyof typeof TEST_LOGINS;
