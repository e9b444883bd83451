import { imeiSchema, parseSettings, type Tracker, type TrackerRegistration } from "@hereabouts/contract";
import { Command } from "commander";
import { ServerClient } from "./api/ServerClient";
import { serverAccessConfigSchema } from "./config";
import { DEFAULT_LIMITS } from "./limits";
import { isImei } from "./protocols/protocol";

function createServerClient(): ServerClient {
  const config = parseSettings(serverAccessConfigSchema, process.env);
  return new ServerClient(config.API_URL, config.GATEWAY_TOKEN, DEFAULT_LIMITS.requestTimeoutMs);
}

/** Validates all of `inputs` before any request. The shell splits an unquoted IMEI that contains spaces. */
function parseImeis(inputs: string[]): string[] {
  const joinedImei = imeiSchema.safeParse(inputs.join("")).data;
  if (joinedImei) return [joinedImei];
  return inputs.map((input) => {
    const imei = imeiSchema.safeParse(input).data;
    if (!imei) throw new Error(`imei must have exactly 15 digits, received ${JSON.stringify(input)}`);
    return imei;
  });
}

function formatTracker({ imei, protocolDeviceId, voicePlan, isClaimed }: Tracker): string {
  return `${imei} protocolDeviceId=${protocolDeviceId} voicePlan=${voicePlan} isClaimed=${isClaimed}`;
}

/** Prints the result of `action` for each of `imeis`, and stops at the first failure. */
async function updateTrackers(
  imeis: string[],
  action: (client: ServerClient, imei: string) => Promise<string>,
): Promise<void> {
  const serverClient = createServerClient();
  for (const imei of imeis) {
    const result = await action(serverClient, imei).catch((error: Error) => {
      throw new Error(`${imei}: ${error.message}`);
    });
    console.log(result);
  }
}

async function addTrackers(inputs: string[], registration: TrackerRegistration): Promise<void> {
  const imeis = parseImeis(inputs);
  const { protocolDeviceId } = registration;
  if (protocolDeviceId && imeis.length > 1)
    throw new Error(`--protocol-device-id requires exactly one imei, received ${imeis.length}`);
  if (protocolDeviceId && isImei(protocolDeviceId) && protocolDeviceId !== imeis[0])
    throw new Error(`A 15-digit id is matched only to an imei; register ${protocolDeviceId} as the imei instead`);
  await updateTrackers(
    imeis,
    async (client, imei) => `Registered ${formatTracker(await client.registerTracker(imei, registration))}`,
  );
}

async function listTrackers(): Promise<void> {
  const trackers = await createServerClient().fetchTrackers();
  console.log(trackers.map(formatTracker).join("\n") || "No trackers are registered");
}

async function removeTrackers(inputs: string[]): Promise<void> {
  await updateTrackers(parseImeis(inputs), (client, imei) => client.removeTracker(imei).then(() => `Removed ${imei}`));
}

const program = new Command("trackers").description(
  "Manage the trackers that users can claim. Requires API_URL and GATEWAY_TOKEN.",
);
program
  .command("add <imei...>")
  .description("register trackers, or update registered ones")
  .option("--voice-plan", "the SIM has a voice plan")
  .option("--no-voice-plan", "the SIM has no voice plan (the default for a new tracker)")
  .option("--protocol-device-id <id>", "the id that a watch sends, if it is not digits 5 to 14 of its IMEI")
  .action(addTrackers);
program.command("list").description("list the registered trackers").action(listTrackers);
program.command("remove <imei...>").description("unregister trackers").action(removeTrackers);

await program.parseAsync().catch((error: Error) => program.error(error.message));
