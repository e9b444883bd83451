import swagger from "@fastify/swagger";
import { errorResponseSchema } from "@hereabouts/contract";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { HttpApp } from "./createHttpApp";

/** Generates the OpenAPI document from the schemas of the routes that are registered after this call. */
export async function registerOpenApi(app: HttpApp): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Hereabouts API", version: "1.0.0" },
      components: {
        securitySchemes: {
          session: { type: "http", scheme: "bearer", description: "The token from /auth/register or /auth/login" },
          gateway: { type: "http", scheme: "bearer", description: "The GATEWAY_TOKEN setting" },
        },
      },
    },
    transform: (input) => {
      const auth = input.route.config?.auth ?? "session";
      const response = { ...(input.schema?.response as object), default: errorResponseSchema };
      const security = auth === "none" ? [] : [{ [auth]: [] }];
      return jsonSchemaTransform({ ...input, schema: { ...input.schema, response, security } });
    },
  });
  app.get("/openapi.json", { config: { auth: "none" }, schema: { summary: "Get this document" } }, () => app.swagger());
}
