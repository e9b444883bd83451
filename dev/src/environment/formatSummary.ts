import { SPARE_IMEIS, SPARE_TRACKER } from "../seed/devices";
import { DEV_EMAILS, DEV_PASSWORD } from "../seed/logins";
import { LOOPBACK_HOST, type Backend } from "./startBackend";

const LABEL_WIDTH = 17;

/** Returns the addresses, logins and spare IMEIs that `npm run dev` prints. */
export function formatSummary(previewUrl: string, { url, controlUrl, gatewayPorts }: Backend): string {
  const formatRow = (label: string, value: string): string => `    ${label.padEnd(LABEL_WIDTH)}${value}`;
  return [
    "",
    "  Hereabouts is running. Ctrl-C stops it.",
    formatRow("App", previewUrl),
    formatRow("Control page", controlUrl),
    formatRow("API", url),
    formatRow("Watch gateway", `${LOOPBACK_HOST}:${gatewayPorts.watch}`),
    formatRow("Eview gateway", `${LOOPBACK_HOST}:${gatewayPorts.eview}`),
    "",
    `  Logins, with the password ${DEV_PASSWORD}`,
    formatRow("Owner", DEV_EMAILS.owner),
    formatRow("Manager", DEV_EMAILS.manager),
    formatRow("Viewer", DEV_EMAILS.viewer),
    "",
    "  Spare IMEIs, for Add Device",
    formatRow(SPARE_TRACKER.imei, "reporting"),
    ...SPARE_IMEIS.filter((imei) => imei !== SPARE_TRACKER.imei).map((imei) => formatRow(imei, "switched off")),
    "",
  ].join("\n");
}
