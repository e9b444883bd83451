import { formatCoordinates } from "@/i18n/format";
import { Row, RowGroup, Sheet } from "@/ui";
import type { Coordinates } from "@hereabouts/contract";
import { openURL } from "expo-linking";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RenderActionControl } from "./actionControl";
import { ManualFallback } from "./ManualFallback";
import { getMapAppLinks, type MapAppLink } from "./mapAppLinks";

interface OpenInMapsActionProps {
  /** null disables the control. */
  position: Coordinates | null;
  children: RenderActionControl;
}

/** Hands `position` to one of the phone's map apps. */
export function OpenInMapsAction({ position, children }: OpenInMapsActionProps): ReactNode {
  const { t } = useTranslation();
  // null closes the sheet; an empty list means that no app could be opened.
  const [offeredLinks, setOfferedLinks] = useState<MapAppLink[] | null>(null);
  const hasFailed = offeredLinks?.length === 0;
  const closeSheet = (): void => setOfferedLinks(null);
  const showFailure = (): void => setOfferedLinks([]);
  const openLink = ({ url }: MapAppLink): void => void openURL(url).then(closeSheet, showFailure);
  const offerLinks = (links: MapAppLink[]): void =>
    links[0] && links.length === 1 ? openLink(links[0]) : setOfferedLinks(links);
  return (
    <>
      {children({
        label: t("map.actions.openInMaps"),
        icon: "navigate",
        isDisabled: !position,
        onPress: () => void (position && getMapAppLinks(position).then(offerLinks, showFailure)),
      })}
      {position && offeredLinks && (
        <Sheet isOpen title={t(hasFailed ? "map.actions.openFailed" : "map.actions.openInMaps")} onClose={closeSheet}>
          {hasFailed ? (
            <ManualFallback instruction={t("map.actions.enterManually")} value={formatCoordinates(position)} />
          ) : (
            <RowGroup>
              {offeredLinks.map((link) => (
                <Row key={link.appName} icon="map-outline" title={link.appName} onPress={() => openLink(link)} />
              ))}
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
