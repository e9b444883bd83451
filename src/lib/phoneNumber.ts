import { phoneNumberSchema } from "@hereabouts/contract";
import { getLocales } from "expo-localization";
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from "libphonenumber-js/min";

function getPhoneRegion(): CountryCode | undefined {
  const regionCode = getLocales()[0].regionCode;
  return regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** Returns the E.164 form of `text`, reading a national number in the phone's region. Null for an impossible length. */
export function parsePhoneNumber(text: string): string | null {
  // Numbers that are copied from a contact contain invisible direction marks.
  const visibleText = text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
  const phoneNumber = parsePhoneNumberFromString(visibleText.replace(/^\(\+/, "+("), {
    defaultCountry: getPhoneRegion(),
    extract: false,
  });
  // A tracker cannot dial an extension.
  if (!phoneNumber?.isPossible() || phoneNumber.ext) return null;
  return phoneNumberSchema.safeParse(phoneNumber.number).data ?? null;
}

/** Also accepts an international number that is longer than its country's, as that of a machine-to-machine SIM is. */
export function parseSimNumber(text: string): string | null {
  const { data: number } = phoneNumberSchema.safeParse(text);
  return parsePhoneNumber(text) ?? (number && validatePhoneNumberLength(number) === "TOO_LONG" ? number : null);
}

/** Groups the digits of the E.164 number `number`: "+44 7700 900123". */
export function formatPhoneNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
