import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, expect, test } from "vitest";
import { sendRequest, setApiUrl } from "./httpClient";

const reverseProxy = createServer((request, response) =>
  response.writeHead(Number(request.url.slice(1)), { "content-type": "text/html" }).end("<html></html>"),
);

beforeAll(async () => {
  await once(reverseProxy.listen(0, "127.0.0.1"), "listening");
  setApiUrl(`http://127.0.0.1:${reverseProxy.address().port}`);
});
afterAll(() => reverseProxy.close());

test.each([
  [200, "UNAVAILABLE"],
  [401, "UNAVAILABLE"],
  [413, "PAYLOAD_TOO_LARGE"],
  [502, "UNAVAILABLE"],
])("an HTML page with status %i from a proxy or a captive portal rejects with %s", async (status, code) => {
  await expect(sendRequest("GET", `/${status}`)).rejects.toMatchObject({ code });
});
