import { useDeviceStore } from "@/stores/deviceStore";
import { useShallow } from "zustand/react/shallow";

/** Removes the differences in letter case, accents and apostrophe style. */
function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .trim()
    .toLowerCase();
}

/** Returns the ids of the devices whose name contains `searchText`, and re-renders only when they change. */
export function useMatchingDeviceIds(searchText: string): string[] {
  const query = normalizeSearchText(searchText);
  return useDeviceStore(
    useShallow(({ devicesById }) =>
      Object.values(devicesById)
        .filter(({ name }) => !query || normalizeSearchText(name).includes(query))
        .map(({ id }) => id),
    ),
  );
}
