import { normalizeNumericInput, phoneNumberSchema } from "@hereabouts/contract";
import { getLocales } from "expo-localization";
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from "libphonenumber-js/max";
import mobileExamples from "libphonenumber-js/mobile/examples";

function getPhoneRegion(): CountryCode | undefined {
  const regionCode = getLocales()[0].regionCode;
  return regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
}

/**
 * isPossible alone accepts most numbers that lack a digit, and isValid alone rejects ranges that are newer than the
 * library's metadata. A number in an unknown range therefore passes if it has the length of a mobile number.
 */
function isCompleteNumber(phoneNumber: PhoneNumber): boolean {
  const { length } = phoneNumber.nationalNumber;
  return (
    phoneNumber.isValid() ||
    phoneNumber.getPossibleCountries().some((country) => mobileExamples[country].length === length)
  );
}

/** Returns the E.164 form of `text`, reading a national number in the phone's region. Null if it cannot be dialled. */
export function parsePhoneNumber(text: string): string | null {
  const visibleText = normalizeNumericInput(text).trim().replace(/^tel:/i, "");
  const phoneNumber = parsePhoneNumberFromString(visibleText.replace(/^\(\+/, "+("), {
    defaultCountry: getPhoneRegion(),
    extract: false,
  });
  // A tracker cannot dial an extension.
  if (!phoneNumber || phoneNumber.ext || !isCompleteNumber(phoneNumber)) return null;
  return phoneNumberSchema.safeParse(phoneNumber.number).data ?? null;
}

/** Also accepts an international number that is longer than its country's, as that of a machine-to-machine SIM is. */
export function parseSimNumber(text: string): string | null {
  const { data: number } = phoneNumberSchema.safeParse(text);
  // A complete number with one more digit is a typing error.
  const isMachineNumber =
    number && validatePhoneNumberLength(number) === "TOO_LONG" && !parsePhoneNumber(number.slice(0, -1));
  return parsePhoneNumber(text) ?? (isMachineNumber ? number : null);
}

/** Groups the digits of the E.164 number `number`: "+44 7700 900123". */
export function formatPhoneNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
