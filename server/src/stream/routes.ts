import websocket, { type WebSocket } from "@fastify/websocket";
import { SECOND_MS, STREAM_HEARTBEAT_INTERVAL_MS, streamAuthSchema } from "@hereabouts/contract";
import type { Socket } from "node:net";
import { authenticateSession } from "../accounts/sessions";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { ChangeListener } from "./ChangeListener";
import { CLOSE_CODES, StreamConnection } from "./StreamConnection";
import { StreamHub } from "./StreamHub";

declare module "fastify" {
  interface FastifyInstance {
    streamHub: StreamHub;
  }
}

const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
/** `closeTimeout` limits how long an unresponsive peer delays a close, and so a shutdown. */
const WEBSOCKET_OPTIONS = { maxPayload: 1024, closeTimeout: 2 * SECOND_MS };

function parseAuthToken(message: Buffer): string | null {
  try {
    return streamAuthSchema.parse(JSON.parse(message.toString())).token;
  } catch {
    return null;
  }
}

export async function registerStreamRoutes(app: HttpApp, context: ServerContext): Promise<void> {
  const hub = new StreamHub(context);
  const listener = new ChangeListener(context)
    .on("payload", (payload) => hub.dispatchPayload(payload))
    .on("disconnect", () => hub.resetConnections());
  const heartbeatTimer = setInterval(() => {
    hub.pingPeers();
    hub.sendHeartbeats();
  }, STREAM_HEARTBEAT_INTERVAL_MS);

  async function authenticateStream(webSocket: WebSocket, tcpSocket: Socket, message: Buffer): Promise<void> {
    const token = parseAuthToken(message);
    if (token === null) return webSocket.close(CLOSE_CODES.policyViolation, 'Expected {"type":"auth","token":string}');
    try {
      const session = await authenticateSession(context, token);
      if (!session) webSocket.close(CLOSE_CODES.unauthenticated, "token is not a valid session token");
      else if (!listener.isListening) webSocket.close(CLOSE_CODES.tryAgainLater, "The database is unavailable");
      else await hub.addConnection(new StreamConnection(session, webSocket, tcpSocket));
    } catch (error) {
      webSocket.close(CLOSE_CODES.tryAgainLater, "The database is unavailable");
      throw error;
    }
  }

  app.decorate("streamHub", hub);
  app.addHook("onReady", () => listener.connect());
  // Node removes its timeouts from a socket that requests an upgrade, on any route. ws clears this one on success.
  app.server.on("upgrade", ({ socket }) => socket.setTimeout(AUTH_TIMEOUT_MS, () => socket.destroy()));

  // The scope keeps the plugin's hooks off the other routes.
  await app.register(async (scope) => {
    await scope.register(websocket, {
      options: WEBSOCKET_OPTIONS,
      // ws closes the connection itself after a protocol error.
      errorHandler: (error, _webSocket, request) => request.log.debug({ err: error }, "Stream failed"),
      preClose: async () => {
        clearInterval(heartbeatTimer);
        for (const webSocket of scope.websocketServer.clients) webSocket.close(CLOSE_CODES.goingAway);
        await listener.close();
      },
    });
    scope.get("/stream", { websocket: true, config: { auth: "none" } }, (webSocket, { socket: tcpSocket }) => {
      const authTimer = setTimeout(
        () => webSocket.close(CLOSE_CODES.policyViolation, `No auth message within ${AUTH_TIMEOUT_MS} ms`),
        AUTH_TIMEOUT_MS,
      );
      webSocket.once("close", () => clearTimeout(authTimer));
      webSocket.once("message", (message: Buffer) => {
        clearTimeout(authTimer);
        context.backgroundTasks.startTask("authenticateStream", () =>
          authenticateStream(webSocket, tcpSocket, message),
        );
      });
    });
  });
}
