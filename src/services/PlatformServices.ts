import { createContext, use, type ComponentType } from "react";
import type { PickContact } from "./contactPicker";
import type { DatePickerProps } from "./datePicker";
import type { MapComponents } from "./mapComponents";
import type { PushService } from "./pushService";
import type { ShareImage } from "./shareSheet";
import type { TokenStorage } from "./tokenStorage";
import type { CreateUploadPart } from "./uploadPart";

/** What an entry point hands to createApp. */
export interface PlatformServices {
  apiUrl: string;
  tokenStorage: TokenStorage;
  map: MapComponents;
  pushService: PushService;
  DatePicker: ComponentType<DatePickerProps>;
  pickContact: PickContact;
  shareImage: ShareImage;
  createUploadPart: CreateUploadPart;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (!services) throw new Error("usePlatformServices requires a PlatformServicesContext provider");
  return services;
}
