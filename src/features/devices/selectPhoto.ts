import { STORED_PHOTO_SIZE_PX } from "@hereabouts/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const JPEG_QUALITY = 0.9;

/** Returns the URI of a small, upright JPEG copy of the photo that the user picks, or null if they cancel. */
export async function selectPhoto(): Promise<string | null> {
  // The system picker needs no permission.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] });
  if (!assets?.[0]) return null;
  const image = await ImageManipulator.manipulate(assets[0].uri).resize({ width: STORED_PHOTO_SIZE_PX }).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
