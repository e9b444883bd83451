import { LRUCache } from "lru-cache";
import type { Database } from "../database/connection";
import { loadDeviceSnapshots, type DeviceSnapshot } from "./deviceSnapshots";
import type { DeviceLock } from "./lockTrackerDevices";

/** A device and each of its fences count as one object. */
const MAX_CACHED_OBJECTS = 200_000;

/**
 * Saves reading a device again while no other transaction has changed it. An entry carries the id of the last
 * transaction that used it, so it matches the row's version only if that transaction wrote the row and committed.
 */
export class SnapshotCache {
  private readonly entries = new LRUCache<string, { snapshot: DeviceSnapshot; version: string }>({
    maxSize: MAX_CACHED_OBJECTS,
    sizeCalculation: ({ snapshot }) => 1 + snapshot.fences.length,
  });

  /** Returns the current snapshots by device id, for `transaction` to update in place. Omits removed devices. */
  async acquireSnapshots(
    transaction: Database,
    transactionId: string,
    devices: DeviceLock[],
  ): Promise<Map<string, DeviceSnapshot>> {
    const snapshots = new Map<string, DeviceSnapshot>();
    const staleIds: string[] = [];
    for (const { id, version } of devices) {
      const entry = this.entries.get(id);
      if (entry?.version === version) {
        entry.version = transactionId;
        snapshots.set(id, entry.snapshot);
      } else {
        staleIds.push(id);
      }
    }
    for (const snapshot of await loadDeviceSnapshots(transaction, staleIds)) {
      this.entries.set(snapshot.id, { snapshot, version: transactionId });
      snapshots.set(snapshot.id, snapshot);
    }
    return snapshots;
  }
}
