import { spacing } from "@/theme";
import { Avatar, Button, Icon, IconButton, Inline, Notice } from "@/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DeviceProfile } from "../formSchemas";
import type { PhotoChange } from "../hooks";
import { selectPhoto } from "../selectPhoto";
import { DeviceAvatar } from "./DeviceAvatar";

interface PhotoFieldProps {
  savedPhotoUrl?: string | null;
  photo: PhotoChange;
  onChange: (photo: PhotoChange) => void;
}

/** Requires the FormProvider of a form with a DeviceProfile, whose name supplies the initial. */
export function PhotoField({ savedPhotoUrl = null, photo, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const name = useWatch<DeviceProfile, "name">({ name: "name" });
  const selection = useMutation({ mutationFn: selectPhoto, onSuccess: (uri) => uri && onChange(uri) });
  const photoUrl = photo === undefined ? savedPhotoUrl : null;
  const hasPhoto = Boolean(photo ?? photoUrl);
  return (
    <>
      <Inline>
        <View style={styles.preview}>
          {photo ? (
            <Avatar size="large" name={name} source={{ uri: photo }} />
          ) : (
            <DeviceAvatar size="large" device={{ name, photoUrl }} />
          )}
          {!hasPhoto && !name.trim() && (
            <View style={styles.placeholder}>
              <Icon name="person" size="large" color="accent" />
            </View>
          )}
        </View>
        <Button
          variant="secondary"
          size="small"
          label={t(hasPhoto ? "devices.photo.change" : "devices.photo.add")}
          isLoading={selection.isPending}
          onPress={() => selection.mutate()}
        />
        {hasPhoto && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t("devices.photo.remove")}
            onPress={() => onChange(savedPhotoUrl ? null : undefined)}
          />
        )}
      </Inline>
      {selection.isError && <Notice tone="danger" icon="alert-circle" message={t("devices.photo.unreadable")} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", justifyContent: "center", marginRight: spacing.xs },
  placeholder: { position: "absolute" },
});
