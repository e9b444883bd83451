import {
  fenceCreationSchema,
  fenceListSchema,
  fenceSchema,
  fenceUpdateSchema,
  idParamsSchema,
  type Fence,
} from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { requireDeviceRole, runDeviceTransaction } from "../devices/authorization";
import type { HttpApp } from "../http/createHttpApp";
import { getFence, listFences } from "./fenceQueries";
import { createFence, deleteFence, updateFence } from "./fenceWrites";

export function registerFenceRoutes(app: HttpApp, { db, clock }: ServerContext): void {
  /** Runs `writeFence` for a manager, with the fence as it is stored under the device's lock. */
  async function runFenceTransaction<Result>(
    userId: string,
    fenceId: string,
    writeFence: (transaction: Database, fence: Fence) => Promise<Result>,
  ): Promise<Result> {
    const { deviceId } = await getFence(db, fenceId);
    return runDeviceTransaction(db, { userId, deviceId, minimumRole: "manager" }, async (transaction) =>
      writeFence(transaction, await getFence(transaction, fenceId)),
    );
  }

  app.get(
    "/fences",
    { schema: { summary: "List the fences of all the caller's devices", response: { 200: fenceListSchema } } },
    async ({ session }) => ({ fences: await listFences(db, session.userId) }),
  );

  app.get(
    "/devices/:id/fences",
    { schema: { summary: "List a device's fences", params: idParamsSchema, response: { 200: fenceListSchema } } },
    async ({ session: { userId }, params: { id: deviceId } }) => {
      await requireDeviceRole(db, { userId, deviceId, minimumRole: "viewer" });
      return { fences: await listFences(db, userId, deviceId) };
    },
  );

  app.post(
    "/devices/:id/fences",
    {
      schema: {
        summary: "Create a fence",
        params: idParamsSchema,
        body: fenceCreationSchema,
        response: { 201: fenceSchema },
      },
    },
    ({ session: { userId }, params: { id: deviceId }, body }, reply) => {
      reply.status(201);
      return runDeviceTransaction(db, { userId, deviceId, minimumRole: "manager" }, (transaction) =>
        createFence(transaction, deviceId, body, clock.getNow()),
      );
    },
  );

  app.patch(
    "/fences/:id",
    {
      schema: {
        summary: "Update a fence",
        params: idParamsSchema,
        body: fenceUpdateSchema,
        response: { 200: fenceSchema },
      },
    },
    ({ session, params, body }) =>
      runFenceTransaction(session.userId, params.id, (transaction, fence) => updateFence(transaction, fence, body)),
  );

  app.delete(
    "/fences/:id",
    { schema: { summary: "Delete a fence", params: idParamsSchema, response: { 204: z.undefined() } } },
    async ({ session, params }, reply) => {
      await runFenceTransaction(session.userId, params.id, deleteFence);
      return reply.status(204).send();
    },
  );
}
