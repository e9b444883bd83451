/** The zIndex of each kind of marker. */
export const MARKER_LAYERS = { ownPosition: 0, device: 1, selectedDevice: 2, alert: 3 } as const;
