import { pickContact } from "@/services/native/contactPicker";
import { DatePicker } from "@/services/native/DatePicker";
import { googleMapComponents } from "@/services/native/map";
import { createPushService } from "@/services/native/pushService";
import { shareImage } from "@/services/native/shareSheet";
import { tokenStorage } from "@/services/native/tokenStorage";
import { createUploadPart } from "@/services/native/uploadPart";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { z } from "zod";
import { createApp } from "./app/createApp";

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);

registerRootComponent(
  createApp({
    apiUrl,
    tokenStorage,
    map: googleMapComponents,
    pushService: createPushService(),
    DatePicker,
    pickContact,
    shareImage,
    createUploadPart,
  }),
);
