import type { ServerContext } from "../context";
import { eraseReportData } from "../ingest/eraseReportData";
import { lockDevices } from "./deviceLock";

/** Deletes each removed device with all its data. The device's row goes last, so an interrupted erasure is repeated. */
export async function eraseRemovedDevices({ db }: ServerContext): Promise<void> {
  const devices = await db.selectFrom("devices").select("id").where("removedAt", "is not", null).execute();
  for (const { id } of devices) {
    await eraseReportData(db, id);
    await db.transaction().execute(async (transaction) => {
      await lockDevices(transaction, [id]);
      await transaction.deleteFrom("devices").where("id", "=", id).execute();
    });
  }
}
