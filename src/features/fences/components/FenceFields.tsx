import { formatDistance } from "@/i18n/format";
import { spacing } from "@/theme";
import { FormField, RowGroup, Slider, SwitchRow } from "@/ui";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FenceForm } from "../fenceForm";
import { getRadiusStepIndex, RADIUS_STEPS_M } from "../radius";

export function FenceFields({ control, radiusM }: { control: FenceForm["control"]; radiusM: number }): ReactNode {
  const { t } = useTranslation();
  const { field: radiusField } = useController({ control, name: "radiusM" });
  const { field: exitField } = useController({ control, name: "alertsOn" });
  const { field: arrivalField } = useController({ control, name: "enterAlertsOn" });
  const stepIndex = getRadiusStepIndex(radiusM);
  return (
    <>
      <View style={styles.textFields}>
        <View style={styles.column}>
          <FormField
            control={control}
            name="name"
            label={t("fences.editor.name")}
            placeholder={t("fences.editor.namePlaceholder")}
            returnKeyType="done"
          />
        </View>
        <View style={styles.column}>
          <FormField
            control={control}
            name="radiusM"
            label={t("fences.editor.radiusField")}
            inputMode="numeric"
            returnKeyType="done"
          />
        </View>
      </View>
      <Slider
        accessibilityLabel={t("fences.editor.radiusSlider")}
        valueText={formatDistance(radiusM)}
        value={stepIndex}
        minimumValue={0}
        maximumValue={RADIUS_STEPS_M.length - 1}
        step={1}
        onValueChange={(index) => {
          // An event for the current step must not round a typed radius.
          if (index !== stepIndex) radiusField.onChange(String(RADIUS_STEPS_M[index]));
        }}
      />
      <RowGroup>
        <SwitchRow title={t("fences.exitAlerts")} isOn={exitField.value} onChange={exitField.onChange} />
        <SwitchRow title={t("fences.arrivalAlerts")} isOn={arrivalField.value} onChange={arrivalField.onChange} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  textFields: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
});
