import { z } from "zod";
import type { ServerContext } from "../context";
import { ApiError } from "./ApiError";
import type { HttpApp } from "./createHttpApp";

const response = { 200: z.object({ status: z.string() }) };

export function registerProbeRoutes(app: HttpApp, { pool }: ServerContext): void {
  app.get(
    "/healthz",
    { config: { auth: "none" }, schema: { summary: "Check that the process is up", response } },
    () => ({
      status: "ok",
    }),
  );

  app.get(
    "/readyz",
    { config: { auth: "none" }, schema: { summary: "Check that the database answers", response } },
    async () => {
      await pool.query("SELECT 1").catch(() => {
        throw new ApiError("UNAVAILABLE", "The database is unavailable");
      });
      return { status: "ok" };
    },
  );
}
