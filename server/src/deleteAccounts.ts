// Repeats account deletions after a restore: node server/dist/deleteAccounts.js <userId>...
import { idSchema } from '@flashcard/core/model/primitives';
import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from './config';
import { exitWithError } from './runServer';
import { openPostgresStores } from './stores';

async function main() {
  const { data: userIds } = z.array(idSchema).min(1).safeParse(process.argv.slice(2));
  if (!userIds) throw new Error('Expected one or more user ids (UUIDs) as arguments');
  const config = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);

  const stores = await openPostgresStores(config.DATABASE_URL);
  for (const userId of userIds) {
    await stores.accounts.deleteUser(userId);
    console.log(`Deleted ${userId}`);
  }
  await stores.close();
}

main().catch(exitWithError);
