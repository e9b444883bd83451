import type { HttpApp } from "@hereabouts/server/http/createHttpApp";
import { PassThrough } from "node:stream";
import { z } from "zod";
import { TILE_INDEXES, TILE_ZOOM } from "../streets/tileIndexes";
import { readTile } from "../streets/tiles";
import type { ControlContext } from "./context";

/** Serves the browser preview's map tiles and fake pushes. */
export function registerPreviewRoutes(app: HttpApp, { pushSender }: ControlContext): void {
  app.get(
    `/tiles/${TILE_ZOOM}/:x/:y.mvt`,
    { schema: { params: z.object({ x: z.coerce.number(), y: z.coerce.number() }) } },
    async ({ params }, reply) => {
      if (!TILE_INDEXES.some(({ x, y }) => x === params.x && y === params.y)) return reply.status(204).send();
      reply.type("application/vnd.mapbox-vector-tile").header("cache-control", "max-age=86400");
      return readTile(params);
    },
  );

  const tokensByStream = new Map<PassThrough, string>();
  pushSender.on("push", (push) => {
    for (const [stream, token] of tokensByStream) {
      if (token === push.token) stream.write(`data: ${JSON.stringify(push.payload)}\n\n`);
    }
  });
  app.get("/pushes/stream", { schema: { querystring: z.object({ token: z.string() }) } }, ({ query }, reply) => {
    const stream = new PassThrough();
    tokensByStream.set(stream, query.token);
    stream.once("close", () => tokensByStream.delete(stream));
    // The first chunk sends the headers, on which an EventSource opens.
    stream.write("retry: 1000\n\n");
    return reply.type("text/event-stream").header("cache-control", "no-store").send(stream);
  });
}
