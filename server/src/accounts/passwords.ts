import { hash, verify } from "@node-rs/argon2";

// Passwords are normalized because keyboards differ in how they encode an accented letter.

/** Returns an Argon2id hash with the library's default parameters. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** Without a `passwordHash` the result is false after the same work, so that timing does not reveal an account. */
export function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  return passwordHash ? verify(passwordHash, password.normalize("NFKC")) : hashPassword(password).then(() => false);
}
