import type { PushPermission, PushService } from "@/services/pushService";
import { pushDataSchema, type PushData } from "@hereabouts/contract";
import { previewConfig } from "./previewConfig";
import { showNotification, type NotificationContent } from "./showNotification";

const PERMISSION_KEY = "preview/pushPermission";
const TOKEN_KEY = "preview/pushToken";
/** Opening the preview with `?push=<PushData as JSON>` simulates a cold start from a tapped push. */
const LAUNCH_PUSH_PARAMETER = "push";

type PushHandler = (data: PushData) => void;

function readPermission(): PushPermission {
  return (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? "undetermined";
}

function takeLaunchPush(): PushData | null {
  const json = new URLSearchParams(location.search).get(LAUNCH_PUSH_PARAMETER);
  if (json === null) return null;
  history.replaceState(null, "", location.pathname);
  return pushDataSchema.parse(JSON.parse(json));
}

function addHandler(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Receives the pushes of FakePushSender. Its simulated user agrees in the permission dialog and in the settings. */
export function createFakePushService(): PushService {
  const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(TOKEN_KEY, token);
  const receiveHandlers = new Set<PushHandler>();
  const openHandlers = new Set<PushHandler>();

  const stream = new EventSource(`${previewConfig.controlUrl}/pushes/stream?token=${token}`);
  stream.onmessage = (event: MessageEvent<string>) => {
    if (readPermission() !== "granted") return;
    const { data, ...content } = JSON.parse(event.data) as NotificationContent & { data: PushData };
    showNotification(content, () => openHandlers.forEach((handler) => handler(data)));
    receiveHandlers.forEach((handler) => handler(data));
  };
  const streamOpened = new Promise((resolve) => (stream.onopen = resolve));

  return {
    getPermission: () => Promise.resolve(readPermission()),
    requestPermission: () => {
      if (readPermission() === "undetermined") localStorage.setItem(PERMISSION_KEY, "granted");
      return Promise.resolve(readPermission());
    },
    openSettings: () => Promise.resolve(localStorage.setItem(PERMISSION_KEY, "granted")),
    register: () => streamOpened.then(() => ({ token, platform: "ios" })),
    onTokenChange: () => () => {},
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen: (handler) => {
      const launchPush = takeLaunchPush();
      if (launchPush) handler(launchPush);
      return addHandler(openHandlers, handler);
    },
  };
}
