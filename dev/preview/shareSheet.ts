import type { ShareImage } from "@/services/shareSheet";

/** A download stands in for the share sheet. */
export const shareImage: ShareImage = ({ pngBase64, title }) => {
  const link = document.createElement("a");
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = `${title}.png`;
  return Promise.resolve(link.click());
};
