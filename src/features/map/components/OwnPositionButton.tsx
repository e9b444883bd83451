import { runInBackground } from "@/lib/runInBackground";
import { Button, IconButton, Sheet, Text } from "@/ui";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OwnPosition } from "../useOwnPosition";

export function OwnPositionButton({ status, requestPosition, stopLocating }: OwnPosition): ReactNode {
  const { t } = useTranslation();
  const isLocating = status === "locating";
  return (
    <>
      <IconButton
        variant="floating"
        icon={isLocating ? "hourglass-outline" : "locate"}
        accessibilityLabel={t(isLocating ? "map.ownPosition.locating" : "map.ownPosition.show")}
        onPress={isLocating ? stopLocating : requestPosition}
      />
      {(status === "denied" || status === "unavailable") && (
        <Sheet isOpen title={t("map.ownPosition.failureTitle")} onClose={stopLocating}>
          <Text color="secondaryText">{t(`map.ownPosition.${status}`)}</Text>
          <Button
            label={t(status === "denied" ? "map.ownPosition.openSettings" : "common.retry")}
            onPress={() => {
              stopLocating();
              if (status === "denied") runInBackground("Opening the settings", openSettings());
              else requestPosition();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
