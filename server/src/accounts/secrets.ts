import { CODE_ALPHABET, CODE_LENGTH } from "@hereabouts/contract";
import { createHmac, hash, randomBytes, randomInt } from "node:crypto";
import type { ServerContext } from "../context";

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}

/** Returns a random invite or reset code. */
export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export function hashSecret(secret: string): Buffer {
  return hash("sha256", secret, "buffer");
}

/** Hashes a low-entropy value with a key that the database does not hold, so that a dump cannot be brute-forced. */
export function hashWithServerKey({ gatewayToken }: ServerContext, value: string): Buffer {
  return createHmac("sha256", gatewayToken).update(value).digest();
}
