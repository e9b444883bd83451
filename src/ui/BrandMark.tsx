import { Image } from "expo-image";
import type { ReactNode } from "react";
import mark from "../../assets/splash-icon.png";

export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image aria-hidden alt="" source={mark} style={{ width: size, height: size }} />;
}
