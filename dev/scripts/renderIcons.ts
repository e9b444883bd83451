// Renders every raster icon in assets/ from assets/mark.svg.
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

const ASSET_DIRECTORY = join(import.meta.dirname, "../../assets");
const BACKGROUND_COLOR = "#111113";

/** `scale` is the mark's share of the width. `cornerRadius`, in percent, adds a background. */
const ICONS = [
  { fileName: "icon.png", sizePx: 1024, scale: 0.74, cornerRadius: 0 },
  { fileName: "adaptive-icon.png", sizePx: 1024, scale: 0.52 },
  { fileName: "splash-icon.png", sizePx: 512, scale: 0.74, cornerRadius: 28 },
  { fileName: "favicon.png", sizePx: 64, scale: 0.84, cornerRadius: 24 },
  { fileName: "notification-icon.png", sizePx: 96, scale: 1, isMonochrome: true },
];

const mark = await readFile(join(ASSET_DIRECTORY, "mark.svg"), "utf8");

for (const { fileName, sizePx, scale, cornerRadius, isMonochrome } of ICONS) {
  const offset = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">
    ${cornerRadius === undefined ? "" : `<rect width="100" height="100" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`}
    <g transform="translate(${offset} ${offset}) scale(${scale})">${isMonochrome ? mark.replaceAll(/#\w{6}/g, "#fff") : mark}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  await (cornerRadius === 0 ? image.removeAlpha() : image).toFile(join(ASSET_DIRECTORY, fileName));
}
