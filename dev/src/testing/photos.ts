import { PHOTO_FIELD_NAME } from "@hereabouts/contract";
import sharp, { type Sharp } from "sharp";

export function createSolidImage(width: number, height: number, background = "red"): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns the body of PUT /devices/:id/photo. */
export function createPhotoForm(content: Buffer | string, fieldName = PHOTO_FIELD_NAME): FormData {
  const form = new FormData();
  form.append(fieldName, new Blob([Buffer.from(content)], { type: "image/jpeg" }), "photo.jpg");
  return form;
}
