import type { Alarm, AssignableRole, Coordinates, Device } from "@hereabouts/contract";
import type { TrackerProfile } from "../fleet/FleetTracker";
import { HOME_POSITION } from "../testing/fixtures";

export interface Outing {
  destination: Coordinates;
  /** 0 is Sunday. */
  weekdays: number[];
  /** Departure, in hours after local midnight. */
  startHour: number;
  stayMinutes: number;
}

export interface SeedDevice
  extends TrackerProfile, Pick<Device, "name" | "simNumber" | "voicePlan" | "updateIntervalSec" | "sosContacts"> {
  memberRoles: AssignableRole[];
  /** In ascending order of startHour. */
  outings: Outing[];
  /** Start of the daily charge, in hours after local midnight. */
  chargeStartHour: number;
  /** An acknowledged alarm in the history. */
  pastAlarm?: { type: Alarm; ageDays: number };
  /** Age of the day on which the tracker was charged late, which raises a lowBattery alert. */
  lateChargeAgeDays?: number;
}

const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];
const SCHOOL_DAYS = [1, 2, 3, 4, 5];

const ALAMO_SQUARE = { lat: 37.7764, lng: -122.4347 };
const BOOKSHOP = { lat: 37.7698, lng: -122.4494 };
const BUENA_VISTA_PARK = { lat: 37.7684, lng: -122.4413 };
const CONSERVATORY = { lat: 37.7726, lng: -122.4602 };
const MEDICAL_CENTER = { lat: 37.7631, lng: -122.4574 };
const PANHANDLE = { lat: 37.7724, lng: -122.4466 };
const SCHOOL = { lat: 37.778, lng: -122.4463 };
const STADIUM = { lat: 37.7669, lng: -122.456 };

// The homes lie on a north-south line of about 1 km, so that the offline tiles fill a phone's overview of them.
// Phone numbers are in the 555-01xx range, which is reserved for fiction.
export const SEED_DEVICES: SeedDevice[] = [
  {
    name: "Grandma Rosa",
    imei: "860000001000017",
    protocol: "eview",
    firmware: "V1.2.8",
    simNumber: "+14155550121",
    voicePlan: true,
    updateIntervalSec: 10,
    sosContacts: ["+14155550101", "+14155550102"],
    memberRoles: ["manager", "viewer"],
    home: HOME_POSITION,
    away: PANHANDLE,
    isRoaming: true,
    restingHeartRate: 70,
    chargeStartHour: 13,
    outings: [
      { destination: BOOKSHOP, weekdays: [1, 3, 5, 6], startHour: 9.5, stayMinutes: 40 },
      { destination: MEDICAL_CENTER, weekdays: [2], startHour: 10, stayMinutes: 70 },
      { destination: CONSERVATORY, weekdays: [0, 4], startHour: 10, stayMinutes: 80 },
      { destination: PANHANDLE, weekdays: ALL_DAYS, startHour: 15.5, stayMinutes: 30 },
    ],
    pastAlarm: { type: "sos", ageDays: 4 },
  },
  {
    name: "Mateo",
    imei: "350000002000024",
    protocol: "watch",
    firmware: "G4C_V2.3",
    simNumber: "+14155550122",
    voicePlan: true,
    updateIntervalSec: 10,
    sosContacts: ["+14155550101"],
    memberRoles: ["manager"],
    home: { lat: 37.7704, lng: -122.4472 },
    away: SCHOOL,
    isRoaming: true,
    restingHeartRate: 82,
    chargeStartHour: 20,
    outings: [
      { destination: SCHOOL, weekdays: SCHOOL_DAYS, startHour: 8, stayMinutes: 400 },
      { destination: STADIUM, weekdays: [0, 6], startHour: 10, stayMinutes: 110 },
      { destination: ALAMO_SQUARE, weekdays: [0, 1, 3, 5], startHour: 16.5, stayMinutes: 55 },
    ],
  },
  {
    name: "Uncle Walter",
    imei: "350000003000031",
    protocol: "watch",
    firmware: "G4C_V2.1",
    simNumber: "+14155550123",
    voicePlan: false,
    updateIntervalSec: 60,
    sosContacts: [],
    memberRoles: ["manager", "viewer"],
    home: { lat: 37.7617, lng: -122.4469 },
    away: STADIUM,
    isRoaming: false,
    restingHeartRate: 64,
    chargeStartHour: 5,
    outings: [
      { destination: BUENA_VISTA_PARK, weekdays: ALL_DAYS, startHour: 8.5, stayMinutes: 25 },
      { destination: HOME_POSITION, weekdays: [0, 3], startHour: 17.5, stayMinutes: 120 },
    ],
    pastAlarm: { type: "fall", ageDays: 12 },
    lateChargeAgeDays: 3,
  },
];

/** A registered, unclaimed tracker that reports. */
export const SPARE_TRACKER: TrackerProfile = {
  imei: "350000004000048",
  protocol: "watch",
  firmware: "G4C_V2.3",
  home: { lat: 37.7638, lng: -122.4486 },
  away: PANHANDLE,
  isRoaming: true,
  restingHeartRate: 74,
};

export const SPARE_IMEIS = [SPARE_TRACKER.imei, "350000005000055", "860000006000062"];
