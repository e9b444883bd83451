import fastifyStatic from "@fastify/static";
import type { HttpApp } from "@hereabouts/server/http/createHttpApp";
import { build } from "esbuild";
import { fileURLToPath, URL } from "node:url";

const PAGE_DIRECTORY = fileURLToPath(new URL("page/", import.meta.url));

/** Serves the control page. Its script is bundled on each request. */
export async function registerPageRoutes(app: HttpApp): Promise<void> {
  await app.register(fastifyStatic, { root: PAGE_DIRECTORY });
  app.get("/main.js", async (_request, reply) => {
    const { outputFiles } = await build({
      absWorkingDir: PAGE_DIRECTORY,
      entryPoints: ["main.ts"],
      bundle: true,
      format: "esm",
      write: false,
    });
    return reply.type("text/javascript").send(outputFiles[0]?.text);
  });
}
