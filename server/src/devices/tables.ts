import type { Generated } from "kysely";

export interface DeviceTables {
  trackers: {
    imei: string;
    protocolDeviceId: string;
    voicePlan: Generated<boolean>;
  };
  claimedImeis: { imei: string };
  devicePhotos: { deviceId: string; jpeg: Buffer };
  devices: {
    id: Generated<string>;
    imei: string | null;
    ownerId: string | null;
    name: string;
    simNumber: string;
    voicePlan: boolean;
    updateIntervalSec: number;
    lowBatteryPct: number;
    sosContacts: Generated<string[]>;
    photoVersion: string | null;
    claimedAt: Date;
    isReclaimed: boolean;
    removedAt: Date | null;
  };
}
