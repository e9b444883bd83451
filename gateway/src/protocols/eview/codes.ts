export const ACK_REQUEST_FLAG = 0x10;

export const COMMAND = { data: 0x01, configuration: 0x02, service: 0x03, response: 0x7f };

/** The first key of a data or service frame from a tracker. */
export const IMEI_KEY = 0x01;
export const DATA_KEY = {
  alarm: 0x02,
  locateNow: 0x12,
  gps: 0x20,
  bleBaseStation: 0x23,
  status: 0x24,
  ble: 0x26,
  smartLocation: 0x27,
  beacon: 0x28,
  homeWifi: 0x2a,
  beaconWithBattery: 0x2c,
  steps: 0x30,
  heartRate: 0x40,
};
export const CONFIGURATION_KEY = { workingMode: 0x0a, firmware: 0x1a, contact: 0x30, intervals: 0x44, read: 0xf0 };
export const SERVICE_KEY = { heartbeat: 0x10, time: 0x12 };
/** The key of a response item is its result code. */
export const SUCCESS_KEY = 0x00;

export const ALARM_MASK = { fall: 1 << 2, sos: 1 << 12, sosEnded: 1 << 17 };
export const CONTACT_MASK = { enabled: 0x80, sms: 0x40, call: 0x20, index: 0x0f };
export const GPS_FIX_STATUS_MASK = 0x01;
