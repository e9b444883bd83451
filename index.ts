import { startAppearanceSynchronization } from "@/services/native/appearance";
import { pickContact } from "@/services/native/contactPicker";
import { DatePicker } from "@/services/native/DatePicker";
import { googleMapComponents } from "@/services/native/map";
import { startNotificationCleanup } from "@/services/native/notificationCleanup";
import { createPushService } from "@/services/native/pushService";
import { shareImage } from "@/services/native/shareSheet";
import { tokenStorage } from "@/services/native/tokenStorage";
import { createUploadPart } from "@/services/native/uploadPart";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { z } from "zod";
import { createApp } from "./app/createApp";

const extraSchema = z.object({ apiUrl: z.string("API_URL was not set when app.config.ts was evaluated") });
const { apiUrl } = extraSchema.parse(Constants.expoConfig?.extra);

startAppearanceSynchronization();
startNotificationCleanup();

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
