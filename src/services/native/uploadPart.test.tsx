import { createUploadPart } from "./uploadPart";

test("the part is the file reference that React Native's FormData streams", async () => {
  const file = { uri: "file:///cache/a.jpg", name: "photo.jpg", type: "image/jpeg" };
  expect(await createUploadPart(file)).toEqual(file);
});
