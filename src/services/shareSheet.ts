/** Opens the system's share sheet with a PNG image. */
export type ShareImage = (image: { pngBase64: string; title: string }) => Promise<void>;
