import { assert, property, string } from "fast-check";
import { describe, expect, test } from "vitest";
import { codeSchema, emailSchema, imeiSchema, nameSchema, phoneNumberSchema } from "./primitives";

describe.each([
  {
    name: "emailSchema",
    schema: emailSchema,
    validInputs: [
      [" Ana.Silva+Mum@Example.COM\n", "ana.silva+mum@example.com"],
      ["\u202Aana@example.com\u200B", "ana@example.com"],
      ["o’neil@example.ie", "o'neil@example.ie"],
      ["ａｎａ＠example.com", "ana@example.com"],
      ["Tom&Sue@example.com", "tom&sue@example.com"],
      ["Jose\u0301@Bücher.example", "josé@bücher.example"],
      ["ana@example.xn--p1ai", "ana@example.xn--p1ai"],
    ],
    invalidInputs: [
      "",
      "ana",
      "ana@example",
      "ana silva@example.com",
      "ana..silva@example.com",
      "ana@example.com.",
      "Ana<ana@example.com>",
      "ana@127.0.0.1",
      "a@example.com,b@example.com",
      `${"a".repeat(243)}@example.com`,
    ],
  },
  {
    name: "imeiSchema",
    schema: imeiSchema,
    validInputs: [
      ["35 000000 123456 9", "350000001234569"],
      ["35-000000–123456\u00A09\n", "350000001234569"],
      ["３５0000001234569", "350000001234569"],
      ["٣٥٠٠٠٠٠٠١٢٣٤٥٦٩", "350000001234569"],
      ["३५००००००१२३४५६९", "350000001234569"],
      ["IMEI1: 350000/00/123456/9", "350000001234569"],
      ["imei 350000001234569", "350000001234569"],
    ],
    invalidInputs: ["35000000123456", "3500000012345690", "35000000123456O"],
  },
  {
    name: "phoneNumberSchema",
    schema: phoneNumberSchema,
    validInputs: [
      ["+1 (415) 555-0123", "+14155550123"],
      ["\u202A+44 (0)20 7946 0000\u202C", "+442079460000"],
      ["+33.1.23.45.67.89", "+33123456789"],
      ["+49 30/23125000", "+493023125000"],
      ["＋８１ ９０ー１２３４−５６７８", "+819012345678"],
      ["+۹۸ ۹۱۲ ۳۴۵ ۶۷۸۰", "+989123456780"],
    ],
    invalidInputs: ["415 555 0123", "+0123456789", "+123456", "+1234567890123456", "+14155550123,1", "+1415555*123#"],
  },
  {
    name: "codeSchema",
    schema: codeSchema,
    validInputs: [
      [" abcd-23 45\n", "ABCD2345"],
      ["ABCD ٢٣٤٥.", "ABCD2345"],
    ],
    invalidInputs: ["ABCD234", "ABCD23456", "ABCD234!", "ABCD2345".padEnd(101)],
  },
  {
    name: "nameSchema",
    schema: nameSchema,
    validInputs: [
      ["  Rosa\r\n\0Díaz ", "Rosa Díaz"],
      ["👨‍👩‍👧 جدتي", "👨‍👩‍👧 جدتي"],
      ["👵".repeat(60), "👵".repeat(60)],
      ["\u202ERosa", "Rosa"],
    ],
    invalidInputs: ["", " \t", "\u200B \uFE0F", "a".repeat(61)],
  },
])("$name", ({ schema, validInputs, invalidInputs }) => {
  test.each(validInputs)("parses %j", (input, expected) => {
    expect(schema.parse(input)).toBe(expected);
  });

  test.each(invalidInputs)("rejects %j", (input) => {
    expect(schema.safeParse(input).success).toBe(false);
  });
});

test("a parsed name has no control character and parses to itself", () => {
  assert(
    property(string({ unit: "binary", maxLength: 59 }), (text) => {
      const name = nameSchema.parse(`a${text}`);
      expect(name).not.toMatch(/\p{Cc}/u);
      expect(nameSchema.parse(name)).toBe(name);
    }),
  );
});
