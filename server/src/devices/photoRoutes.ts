import multipart from "@fastify/multipart";
import { deviceSchema, idParamsSchema, MAX_PHOTO_BYTES, PHOTO_FIELD_NAME, type Device } from "@hereabouts/contract";
import type { FastifyError, FastifyRequest } from "fastify";
import { randomUUID } from "node:crypto";
import type { ServerContext } from "../context";
import { ApiError, createNotFoundError, createValidationError } from "../http/ApiError";
import type { HttpApp } from "../http/createHttpApp";
import { publishChanges } from "../stream/publishChanges";
import { requireDeviceRole, runDeviceTransaction } from "./authorization";
import { convertPhoto } from "./convertPhoto";
import { getDevice } from "./deviceQueries";

function createUploadError(): ApiError {
  return createValidationError({
    field: PHOTO_FIELD_NAME,
    message: "must be the only part of a multipart file upload",
  });
}

/** Streams the upload to a temporary file, which the multipart plugin deletes after the response. Returns its path. */
async function receiveUpload(request: FastifyRequest): Promise<string> {
  const { files } = await request.saveRequestFiles().catch((error: FastifyError) => {
    if ("syscall" in error) throw error;
    if (error.code !== "FST_REQ_FILE_TOO_LARGE") throw createUploadError();
    throw new ApiError("PAYLOAD_TOO_LARGE", `${PHOTO_FIELD_NAME} must have at most ${MAX_PHOTO_BYTES} bytes`);
  });
  if (files[0]?.fieldname !== PHOTO_FIELD_NAME) throw createUploadError();
  return files[0].filepath;
}

/** Replaces the photo of `deviceId`, or deletes it if `jpeg` is null. */
function setPhoto(
  { db, clock }: ServerContext,
  userId: string,
  deviceId: string,
  jpeg: Buffer | null,
): Promise<Device> {
  return runDeviceTransaction(db, { userId, deviceId, minimumRole: "owner" }, async (transaction) => {
    await transaction.deleteFrom("devicePhotos").where("deviceId", "=", deviceId).execute();
    if (jpeg) await transaction.insertInto("devicePhotos").values({ deviceId, jpeg }).execute();
    const photoVersion = jpeg && randomUUID();
    await transaction.updateTable("devices").set({ photoVersion }).where("id", "=", deviceId).execute();
    await publishChanges(transaction, [{ type: "deviceChanged", deviceId }]);
    return getDevice(transaction, userId, clock.getNow(), deviceId);
  });
}

async function registerScopedRoutes(app: HttpApp, context: ServerContext): Promise<void> {
  const { db } = context;
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } });

  app.get(
    "/devices/:id/photo",
    { schema: { summary: "Get a device's photo as JPEG", params: idParamsSchema } },
    async ({ session: { userId }, params: { id: deviceId } }, reply) => {
      await requireDeviceRole(db, { userId, deviceId, minimumRole: "viewer" });
      const { jpeg } = await db
        .selectFrom("devicePhotos")
        .select("jpeg")
        .where("deviceId", "=", deviceId)
        .executeTakeFirstOrThrow(createNotFoundError);
      return reply.type("image/jpeg").send(jpeg);
    },
  );

  app.put(
    "/devices/:id/photo",
    {
      schema: {
        summary: `Upload a device's photo as the multipart field "${PHOTO_FIELD_NAME}"`,
        params: idParamsSchema,
        response: { 200: deviceSchema },
      },
    },
    async (request) => {
      const { session, params } = request;
      await requireDeviceRole(db, { userId: session.userId, deviceId: params.id, minimumRole: "owner" });
      return setPhoto(context, session.userId, params.id, await convertPhoto(await receiveUpload(request)));
    },
  );

  app.delete(
    "/devices/:id/photo",
    { schema: { summary: "Delete a device's photo", params: idParamsSchema, response: { 200: deviceSchema } } },
    ({ session, params }) => setPhoto(context, session.userId, params.id, null),
  );
}

/** The scope keeps the multipart plugin's hooks off the other routes. */
export async function registerPhotoRoutes(app: HttpApp, context: ServerContext): Promise<void> {
  await app.register((scope) => registerScopedRoutes(scope.withTypeProvider(), context));
}
