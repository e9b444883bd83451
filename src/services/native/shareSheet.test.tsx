import { ImageManipulator } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import { shareImage } from "./shareSheet";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png" },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("shares the image as a local PNG file", async () => {
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/invite.png" }));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => ({ saveAsync }) });
  await shareImage({ pngBase64: "AAAA", title: "Invite" });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("data:image/png;base64,AAAA");
  expect(saveAsync).toHaveBeenCalledWith({ format: "png" });
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/invite.png", {
    mimeType: "image/png",
    UTI: "public.png",
    dialogTitle: "Invite",
  });
});
