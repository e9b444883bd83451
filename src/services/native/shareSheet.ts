import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import type { ShareImage } from "../shareSheet";

export const shareImage: ShareImage = async ({ pngBase64, title }) => {
  // expo-sharing accepts only local files; saveAsync writes one to the cache directory.
  const image = await ImageManipulator.manipulate(`data:image/png;base64,${pngBase64}`).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  await shareAsync(uri, { mimeType: "image/png", UTI: "public.png", dialogTitle: title });
};
