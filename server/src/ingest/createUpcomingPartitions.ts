import { DAY_MS } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { createPartitions } from "../database/partitions";

/** Creates the partitions of today and tomorrow, so that a current report never waits for one. */
export function createUpcomingPartitions({ db }: ServerContext, now: Date): Promise<void> {
  return createPartitions(db, [now.getTime(), now.getTime() + DAY_MS]);
}
