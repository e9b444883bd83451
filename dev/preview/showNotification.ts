import { SECOND_MS } from "@hereabouts/contract";
import "./notification.css";

export interface NotificationContent {
  title: string;
  message: string;
  collapseId: string;
}

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

function createElement(tagName: string, properties: Partial<HTMLElement>, ...children: (Node | string)[]): HTMLElement {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

const container = document.body.appendChild(createElement("div", { className: "notifications" }));

/** Imitates a system notification, outside the app's component tree. */
export function showNotification({ title, message, collapseId }: NotificationContent, onOpen: () => void): void {
  const id = `notification-${collapseId}`;
  const notification = createElement(
    "div",
    { id, className: "notification", role: "group", ariaLabel: "Notification", onclick: () => notification.remove() },
    createElement(
      "button",
      { ariaLabel: "Open notification", onclick: onOpen },
      createElement("strong", {}, title),
      message,
    ),
    createElement("button", { ariaLabel: "Dismiss notification" }, "✕"),
  );
  document.getElementById(id)?.remove();
  container.append(notification);
  setTimeout(() => notification.remove(), DISPLAY_DURATION_MS);
}
