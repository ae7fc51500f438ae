import { concurrently } from 'concurrently';

import { createDatabaseUnlessExists } from '../backend/dev/databases';
import { assertPortFree } from '../backend/dev/ports';
import { devSettings } from '../backend/dev/settings';
import { TEST_LOGINS } from '../backend/dev/testLogins';
import { exitWithReason } from '../backend/src/exit';

const { DATABASE_URL, PORT, METRO_PORT, PREVIEW_PORT } = devSettings;

const logins = Object.values(TEST_LOGINS).map(
  login => `  ${login.identifier.padEnd(20)}${login.display_name}`,
);

const WELCOME = `
Tapri is starting. Ctrl-C stops it.

  Preview   http://localhost:${PREVIEW_PORT}   (each browser tab is a phone of its own)
  Backend   http://localhost:${PORT}
  Metro     http://localhost:${METRO_PORT}   (for npm run android and npm run ios)

Sign in with any number, or as a sample member. Codes show here and beside the preview.

${logins.join('\n')}
`;

async function main(): Promise<void> {
  for (const [setting, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
    await assertPortFree(port, setting);
  }
  await createDatabaseUnlessExists(DATABASE_URL);

  console.log(WELCOME);

  const { result } = concurrently(
    [
      { name: 'backend', command: 'npm run dev --silent --workspace backend' },
      { name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}` },
      {
        name: 'preview',
        command: `vite dev/preview --logLevel warn --strictPort --port ${PREVIEW_PORT}`,
        env: { VITE_SERVER_URL: `http://127.0.0.1:${PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );

  // Whichever program failed has already said why.
  await result.catch(() => process.exit(1));
}

main().catch(exitWithReason);
