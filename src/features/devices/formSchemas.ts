import { parsePhoneNumber, parseSimNumber } from "@/lib/phoneNumber";
import { imeiSchema, nameSchema } from "@hereabouts/contract";
import { z } from "zod";

export const profileFormSchema = z.object({
  name: nameSchema,
  simNumber: z.string().transform(parseSimNumber).pipe(z.string()),
  voicePlan: z.boolean(),
});
export type DeviceProfile = z.infer<typeof profileFormSchema>;

export const claimFormSchema = z.object({ imei: imeiSchema, ...profileFormSchema.shape });

const optionalNumberSchema = z
  .string()
  .trim()
  .transform((text) => text && parsePhoneNumber(text))
  .pipe(z.string());

/** Omits empty fields and repeated numbers. */
export const sosContactsFormSchema = z.object({
  sosContacts: z.array(optionalNumberSchema).transform((numbers) => [...new Set(numbers.filter(Boolean))]),
});
export type SosContactsForm = z.infer<typeof sosContactsFormSchema>;
