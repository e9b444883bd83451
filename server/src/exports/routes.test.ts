import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";
import { createTestDevice, createTestUser, HOME_POSITION, shareDevice } from "@hereabouts/dev/testing/fixtures";
import { createTimedFix, formatRange, storeFixes } from "@hereabouts/dev/testing/historyData";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { parse as parseCsv } from "csv-parse/sync";
import { XMLParser, XMLValidator } from "fast-xml-parser";
import { afterAll, beforeAll, expect, test } from "vitest";

const DEVICE_NAME = `=SUM(1;2),"Zoë" <b>&amp; ../祖母 👵`;
let server, owner, device, largeDevice, fixes, nowMs;

beforeAll(async () => {
  server = await startTestServer();
  nowMs = server.clock.getNow().getTime();
  owner = await createTestUser(server);
  device = await createTestDevice(server, owner, { name: DEVICE_NAME });
  fixes = Array.from({ length: 1200 }, (_, index) =>
    createTimedFix(nowMs - 5 * DAY_MS + index, { lat: -index / 100, lng: (index - 600) / 1e7 }),
  );
  fixes.push({ ...createTimedFix(nowMs, { lat: 1, lng: 180 }, 12.3), speedKmh: 3.7, source: "wifi" });
  await storeFixes(server.context.db, device.id, fixes);
  // About 18 MB of CSV, which exceeds the socket buffers.
  largeDevice = await createTestDevice(server, owner, { name: "👵".repeat(60) });
  const largeTrack = Array.from({ length: 60_000 }, (_, index) =>
    createTimedFix(nowMs - DAY_MS + index * 1000, HOME_POSITION),
  );
  await storeFixes(server.context.db, largeDevice.id, largeTrack);
});
afterAll(() => server.close());

async function createLink(format, { user = owner, deviceId = device.id, toMs = nowMs } = {}) {
  const body = { ...formatRange(0, toMs), format };
  return (await user.client.fetchJson("POST", `/devices/${deviceId}/exports`, body)).downloadPath;
}

test("an XML parser reads every fix and the name back from GPX", async () => {
  const text = await (await fetch(server.url + (await createLink("gpx")))).text();
  expect(XMLValidator.validate(text)).toBe(true);
  expect(text).not.toMatch(/\de-\d/);
  const { gpx } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" }).parse(text);
  expect(gpx).toMatchObject({ version: "1.1", xmlns: "http://www.topografix.com/GPX/1/1", trk: { name: DEVICE_NAME } });
  expect(gpx.trk.trkseg.trkpt.map(({ time, lat, lon }) => [Date.parse(time), Number(lat), Number(lon)].join())).toEqual(
    fixes.map(({ tsMs, lat, lng }) => [tsMs, lat, lng === 180 ? -180 : lng].join()),
  );
});

test("a CSV parser reads every fix back, and the name is no formula, path or header syntax", async () => {
  const response = await fetch(server.url + (await createLink("csv")));
  expect(decodeURIComponent(response.headers.get("content-disposition"))).toMatch(
    /^attachment; filename="[^"/]+"; filename\*=UTF-8''SUM-1-2-Zoë-b-amp-祖母_[\d_-]+\.csv$/,
  );
  expect(parseCsv(Buffer.from(await response.arrayBuffer()), { columns: true, bom: true })).toEqual(
    fixes.map(({ tsMs, ...values }) => ({
      deviceName: `'${DEVICE_NAME}`,
      ts: new Date(tsMs).toISOString(),
      ...Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value ?? "")])),
    })),
  );
});

test("a range without fixes gives a valid file without points", async () => {
  const text = await (await fetch(server.url + (await createLink("gpx", { toMs: 1 })))).text();
  expect([XMLValidator.validate(text), text.includes("<trkpt")]).toEqual([true, false]);
});

test("a link is neither stored nor logged, and ends after 5 minutes", async () => {
  const path = await createLink("csv", { toMs: 1 });
  server.clock.advanceBy(5 * MINUTE_MS - 1);
  expect((await fetch(server.url + path)).status).toBe(200);
  server.clock.advanceBy(1);
  expect((await fetch(server.url + path)).status).toBe(404);
  const { rows } = await server.context.pool.query("SELECT encode(token_hash, 'escape') FROM export_links");
  expect(JSON.stringify([rows, server.logLines])).not.toContain(path.split("/").at(-1));
});

test("revoking a member ends the link and aborts a running download", async () => {
  const viewer = await createTestUser(server);
  await shareDevice(owner, largeDevice.id, viewer, "viewer");
  const options = { user: viewer, deviceId: largeDevice.id };
  const url = server.url + (await createLink("csv", options));
  const response = await fetch(url);
  await owner.client.fetchJson("DELETE", `/devices/${largeDevice.id}/members/${viewer.id}`);
  await expect(response.text()).rejects.toThrow("terminated");
  expect((await fetch(url)).status).toBe(404);
  await expect(createLink("csv", options)).rejects.toThrow("404");
});

test("a client that stops reading does not delay shutdown", async () => {
  const replica = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  const response = await fetch(replica.url + (await createLink("csv", { deviceId: largeDevice.id })));
  await replica.close();
  await expect(response.text()).rejects.toThrow("terminated");
});
