import { registerRootComponent } from "expo";
import { createApp } from "../../app/createApp";
import { pickContact } from "./contactPicker";
import { DatePicker } from "./DatePicker";
import { createFakePushService } from "./fakePushService";
import { leafletMapComponents } from "./map";
import { previewConfig } from "./previewConfig";
import { shareImage } from "./shareSheet";
import { tokenStorage } from "./tokenStorage";
import { createUploadPart } from "./uploadPart";

registerRootComponent(
  createApp({
    apiUrl: previewConfig.apiUrl,
    tokenStorage,
    map: leafletMapComponents,
    pushService: createFakePushService(),
    DatePicker,
    pickContact,
    shareImage,
    createUploadPart,
  }),
);
