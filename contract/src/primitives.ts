import { z } from "zod";
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "./limits";

/** Characters of invite and reset codes. Excludes the look-alikes 0/O and 1/I/L. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const CODE_LENGTH = 8;
/** Bounds the cost of normalizing a number or code, separators included. */
const MAX_NUMERIC_INPUT_LENGTH = 100;

/** zod's default pattern refuses "&", letters outside ASCII and Punycode top-level domains. */
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}_'+&=-]+(\.[\p{L}\p{M}\p{N}_'+&=-]+)*@([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

/** Unicode encodes every script's digits as ten consecutive code points from 0 to 9, and such sets can be adjacent. */
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) precedingDigitCount++;
  return String(precedingDigitCount % 10);
}

/** Converts full-width forms and the digits of any script to ASCII, and removes the format characters of pasted text. */
export function normalizeNumericInput(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/(?!\d)\p{Nd}/gu, convertDigitToAscii);
}

/** A number or code without its separators. Japanese keyboards enter a hyphen as U+2212 or U+30FC. */
const compactInputSchema = z
  .string()
  .max(MAX_NUMERIC_INPUT_LENGTH, { abort: true })
  .overwrite((text) => normalizeNumericInput(text).replace(/[\s\p{Pd}\u2212\u30FC./]/gu, ""));

/** Returns "" if `text` has no visible character. */
function normalizeName(text: string): string {
  const name = text
    // An unterminated bidirectional control would reorder the sentence around the name.
    .replace(/[\u202A-\u202E\u2066-\u2069]/g, " ")
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim();
  return /[^ \p{Cf}\p{M}]/u.test(name) ? name : "";
}

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const emailSchema = z
  .string()
  // Pasted text contains invisible format characters, and smart punctuation replaces the apostrophe.
  .overwrite((text) =>
    text
      .normalize("NFKC")
      .replace(/\p{Cf}/gu, "")
      .replace(/’/g, "'"),
  )
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email({ pattern: EMAIL_PATTERN }));
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** A device or fence name. Control characters become spaces; the length is counted in code points. */
export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .min(1)
  .refine((text) => [...text].length <= MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`);

export const imeiSchema = compactInputSchema
  .overwrite((text) => text.replace(/^IMEI(\d?:)?/i, ""))
  .regex(/^\d{15}$/, "must have exactly 15 digits");

export const phoneNumberSchema = compactInputSchema
  // "(0)" is a national trunk prefix, which E.164 omits: +44 (0)20 7946 0000.
  .overwrite((text) => text.replace(/\(0\)|[()]/g, ""))
  .regex(/^\+[1-9]\d{6,14}$/, "must be an E.164 number: + followed by 7 to 15 digits");

/** An invite or reset code. It is not checked against CODE_ALPHABET, so that a lookup decides whether it exists. */
export const codeSchema = compactInputSchema
  .toUpperCase()
  .regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), `must have exactly ${CODE_LENGTH} letters or digits`);

export const idParamsSchema = z.object({ id: idSchema });
