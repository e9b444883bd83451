import type { FenceSettings } from "@hereabouts/contract";
import type { Generated } from "kysely";

export interface FenceTables {
  fences: FenceSettings & {
    id: Generated<string>;
    deviceId: string;
    lastInside: boolean;
    isEnterArmed: boolean;
    createdAt: Date;
  };
}
