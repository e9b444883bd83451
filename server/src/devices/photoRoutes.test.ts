import { MAX_PHOTO_BYTES } from "@hereabouts/contract";
import { createTestDevice, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { createPhotoForm, createSolidImage } from "@hereabouts/dev/testing/photos";
import { getOutcome } from "@hereabouts/dev/testing/responses";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

let server: TestServer;
let owner, photoPath, uploadDirectory;

beforeAll(async () => {
  uploadDirectory = await mkdtemp(join(tmpdir(), "hereabouts-uploads-"));
  vi.stubEnv("TMPDIR", uploadDirectory);
  server = await startTestServer();
  owner = await createTestUser(server);
  photoPath = `/devices/${(await createTestDevice(server, owner)).id}/photo`;
});
// No upload, accepted or refused, leaves its original on disk.
afterEach(async () => {
  await vi.waitFor(async () => expect(await readdir(uploadDirectory)).toEqual([]), { timeout: 20_000 });
});
afterAll(async () => {
  await server.close();
  await rm(uploadDirectory, { recursive: true });
});

const PHOTO_FIELD_ERROR = { code: "VALIDATION_FAILED", fields: [{ field: "photo" }] };

const uploadPhoto = (content) => owner.client.sendRequest("PUT", photoPath, createPhotoForm(content));
const fetchPhoto = (photoUrl) => fetch(server.url + photoUrl, { headers: { authorization: `Bearer ${owner.token}` } });

test("a photo is rotated by EXIF, scaled to 512 px and served without metadata", async () => {
  const original = await createSolidImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Ana Silva" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 45/1 59/1" } })
    .jpeg()
    .toBuffer();
  expect(original.includes("Ana Silva")).toBe(true);
  const response = await fetchPhoto((await uploadPhoto(original)).body.photoUrl);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "no-store",
  });
  const { width, height, exif, xmp, icc } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, exif, xmp, icc }).toEqual({ width: 384, height: 512 });
});

test("a transparent PNG gets a white background and is not enlarged", async () => {
  const { body } = await uploadPhoto(await createSolidImage(2, 1, "black").ensureAlpha(0).png().toBuffer());
  const pixels = await sharp(await (await fetchPhoto(body.photoUrl)).arrayBuffer())
    .raw()
    .toBuffer();
  expect([...pixels]).toEqual(Array(6).fill(255));
});

test("photoUrl changes with each upload and is null after DELETE", async () => {
  const image = await createSolidImage(8, 8).jpeg().toBuffer();
  const { photoUrl } = (await uploadPhoto(image)).body;
  expect((await uploadPhoto(image)).body.photoUrl).not.toBe(photoUrl);
  expect((await owner.client.fetchJson("DELETE", photoPath)).photoUrl).toBeNull();
  expect((await fetchPhoto(photoUrl)).status).toBe(404);
});

test.each([
  ["text", () => createPhotoForm("not an image")],
  ["an empty file", () => createPhotoForm("")],
  ["SVG", () => createPhotoForm('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  [
    "a truncated JPEG",
    async () => createPhotoForm((await createSolidImage(999, 999).jpeg().toBuffer()).subarray(0, 2000)),
  ],
  ["another field name", async () => createPhotoForm(await createSolidImage(8, 8).jpeg().toBuffer(), "file")],
  ["an empty form", () => new FormData()],
  ["JSON", () => ({ photo: "photo.jpg" })],
])("%s is a validation error of the photo field", async (_name, createBody) => {
  expect((await owner.client.sendRequest("PUT", photoPath, await createBody())).body).toMatchObject(PHOTO_FIELD_ERROR);
});

test.each([
  ["without a boundary", "multipart/form-data"],
  ["that ends early", "multipart/form-data; boundary=b"],
])("a multipart body %s is a validation error of the photo field", async (_name, contentType) => {
  const response = await fetch(server.url + photoPath, {
    method: "PUT",
    headers: { authorization: `Bearer ${owner.token}`, "content-type": contentType },
    body: '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\ndata',
  });
  expect(await response.json()).toMatchObject(PHOTO_FIELD_ERROR);
});

test.each([
  [MAX_PHOTO_BYTES, "OK"],
  [MAX_PHOTO_BYTES + 1, "PAYLOAD_TOO_LARGE"],
])("a file of %i bytes gives %s", async (byteCount, expected) => {
  const paddedImage = Buffer.concat([await createSolidImage(8, 8).jpeg().toBuffer()], byteCount);
  expect(await getOutcome(uploadPhoto(paddedImage))).toBe(expected);
});

test.each([
  [11_000, 10_000, false, "OK"],
  [11_000, 10_001, false, "PAYLOAD_TOO_LARGE"],
  [5000, 5000, true, "OK"],
  [5000, 5001, true, "PAYLOAD_TOO_LARGE"],
  [32_768, 1, false, "OK"],
  [32_769, 1, false, "PAYLOAD_TOO_LARGE"],
])("a small file of %i x %i pixels (progressive: %s) gives %s", async (width, height, progressive, expected) => {
  const image = await createSolidImage(width, height).jpeg({ progressive, optimiseCoding: false }).toBuffer();
  expect(image.length).toBeLessThan(MAX_PHOTO_BYTES / 10);
  expect(await getOutcome(uploadPhoto(image))).toBe(expected);
});
