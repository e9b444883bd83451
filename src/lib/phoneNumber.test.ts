import { getLocales } from "expo-localization";
import { expect, test, vi } from "vitest";
import { formatPhoneNumber, parsePhoneNumber, parseSimNumber } from "./phoneNumber";

vi.mock("expo-localization", () => ({ getLocales: vi.fn() }));

test.each([
  ["GB", "07700 900123", "+447700900123"],
  ["GB", "tel:+447700900123", "+447700900123"],
  ["GB", "+44 7700 9001234", null],
  ["IN", "९८७६५ ४३२१०", "+919876543210"],
  ["GB", "0049 151 2345 6789", "+4915123456789"],
  ["US", " (415) 555-0123 ", "+14155550123"],
  ["US", "1.415.555.0123", "+14155550123"],
  ["US", "+44 (0)20 7946 0000", "+442079460000"],
  ["US", "(+44) 7700 900123", "+447700900123"],
  ["US", "\u202a+1\u00a0(415)\u00a0555\u20110123\u202c", "+14155550123"],
  ["IT", "06 1234 5678", "+390612345678"],
  ["JP", "０９０－１２３４－５６７８", "+819012345678"],
  ["EG", "٠١٠٠١٢٣٤٥٦٧", "+201001234567"],
  ["419", "+52 55 1234 5678", "+525512345678"],
  [null, "07700 900123", null],
  ["US", "555-0123", null],
  ["CA", "555-0123", null],
  ["GB", "07700 9001", null],
  ["GB", "07700 90012", null],
  ["GB", "07700 9001234", null],
  ["GB", "999", null],
  ["US", "415 555 0123 ext. 12", null],
  ["US", "call Ana", null],
  ["US", "", null],
])("in region %s, %j is read as %s", (regionCode, text, expectedNumber) => {
  getLocales.mockReturnValue([{ regionCode }]);
  expect(parsePhoneNumber(text)).toBe(expectedNumber);
  expect(parseSimNumber(text)).toBe(expectedNumber);
  if (expectedNumber) expect(parsePhoneNumber(formatPhoneNumber(expectedNumber))).toBe(expectedNumber);
});

test("only a SIM number may be longer than its country's numbers", () => {
  getLocales.mockReturnValue([{ regionCode: "FR" }]);
  expect(parsePhoneNumber("+33 700 0012345678")).toBeNull();
  expect(parseSimNumber("+33 700 0012345678")).toBe("+337000012345678");
  expect(parseSimNumber(formatPhoneNumber("+337000012345678"))).toBe("+337000012345678");
});
