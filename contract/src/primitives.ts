import { z } from "zod";
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "./limits";

/** Characters of invite and reset codes. Excludes the look-alikes 0/O and 1/I/L. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const CODE_LENGTH = 8;

/** Removes white space, dashes and the invisible format characters that pasted text contains. */
function removeSeparators(text: string): string {
  return text.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, "");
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
  .check(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** A device or fence name. Control characters become spaces; the length is counted in code points. */
export const nameSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim())
  .min(1)
  .refine((text) => [...text].length <= MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`);

export const imeiSchema = z
  .string()
  .overwrite(removeSeparators)
  .regex(/^\d{15}$/, "must have exactly 15 digits");

export const phoneNumberSchema = z
  .string()
  // "(0)" is a national trunk prefix, which E.164 omits: +44 (0)20 7946 0000.
  .overwrite((text) => removeSeparators(text).replace(/\(0\)|[().]/g, ""))
  .regex(/^\+[1-9]\d{6,14}$/, "must be an E.164 number: + followed by 7 to 15 digits");

/** Normalizes an invite or reset code without checking it, so that a lookup decides whether it exists. */
export const codeInputSchema = z.string().overwrite(removeSeparators).toUpperCase();
export const codeSchema = codeInputSchema.regex(
  new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`),
  `must have exactly ${CODE_LENGTH} letters or digits`,
);

export const idParamsSchema = z.object({ id: idSchema });

export const timeRangeSchema = z
  .object({ from: timestampSchema, to: timestampSchema })
  .refine(({ from, to }) => !(Date.parse(from) > Date.parse(to)), { path: ["from"], error: "must not be after to" });
export type TimeRange = z.infer<typeof timeRangeSchema>;
