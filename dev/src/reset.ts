import { dropDevDatabase } from "./environment/devDatabase";
import { readDevSettings } from "./environment/settings";

try {
  const { databaseName } = readDevSettings(process.env);
  await dropDevDatabase(databaseName);
  console.log(`Dropped the database ${databaseName}. The next "npm run dev" starts with new sample data.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
