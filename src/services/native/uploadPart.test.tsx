import NativeFormData from "react-native/Libraries/Network/FormData";
import { createUploadPart } from "./uploadPart";

test("React Native's FormData sends the part as a file", async () => {
  const form = new NativeFormData();
  form.append("photo", await createUploadPart({ uri: "file:///cache/a.jpg", name: "photo.jpg", type: "image/jpeg" }));
  const expectedHeaders = {
    "content-disposition": 'form-data; name="photo"; filename="photo.jpg"',
    "content-type": "image/jpeg",
  };
  expect(form.getParts()).toMatchObject([{ uri: "file:///cache/a.jpg", headers: expectedHeaders }]);
});
