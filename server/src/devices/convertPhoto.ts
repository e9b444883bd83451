import { MAX_PHOTO_PIXELS, PHOTO_FIELD_NAME, STORED_PHOTO_SIZE_PX } from "@hereabouts/contract";
import pLimit from "p-limit";
import sharp, { type Metadata } from "sharp";
import { ApiError, createValidationError } from "../http/ApiError";

/** A progressive JPEG or interlaced PNG is decoded whole, at up to 8 bytes per pixel. Other images are streamed. */
const MAX_PROGRESSIVE_PIXELS = 25_000_000;
/** The memory of a streamed decode is proportional to the image's width. */
const MAX_SIDE_PX = 32_768;

// These settings apply to the whole process. No upload reaches another decoder, such as the one for SVG.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpeg", "VipsForeignLoadPng"] });
sharp.cache(false);

const runExclusively = pLimit(1);

function throwDecodingError(): never {
  throw createValidationError({ field: PHOTO_FIELD_NAME, message: "must be a complete JPEG or PNG image" });
}

function requireSupportedSize({ width, height, isProgressive }: Metadata): void {
  const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PHOTO_PIXELS;
  if (width * height <= maxPixelCount && Math.max(width, height) <= MAX_SIDE_PX) return;
  throw new ApiError(
    "PAYLOAD_TOO_LARGE",
    `${PHOTO_FIELD_NAME} must have at most ${maxPixelCount} pixels and ${MAX_SIDE_PX} per side, received ${width} x ${height}`,
  );
}

/** Returns the image at `filePath` as an upright JPEG without metadata, at most STORED_PHOTO_SIZE_PX on each side. */
export async function convertPhoto(filePath: string): Promise<Buffer> {
  // The default failOn of "warning" also rejects JPEG files that decode completely.
  const image = sharp(filePath, { autoOrient: true, failOn: "error", limitInputPixels: false });
  requireSupportedSize(await image.metadata().catch(throwDecodingError));
  image
    .resize(STORED_PHOTO_SIZE_PX, STORED_PHOTO_SIZE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg();
  return runExclusively(() => image.toBuffer()).catch(throwDecodingError);
}
