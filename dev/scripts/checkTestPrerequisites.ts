// Stops `npm test` with one line if Chromium or PostgreSQL is unusable, before every suite fails for that cause.
import { createTemporaryDatabase } from "../src/database/databases";
import { getChromiumLaunchOptions } from "../src/testing/chromium";

try {
  getChromiumLaunchOptions();
  const database = await createTemporaryDatabase();
  await database.drop();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
