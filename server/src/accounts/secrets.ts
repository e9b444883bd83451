import { CODE_ALPHABET, CODE_LENGTH } from "@hereabouts/contract";
import { hash, randomBytes, randomInt } from "node:crypto";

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
