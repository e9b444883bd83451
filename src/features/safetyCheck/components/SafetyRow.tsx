import { useRegistrationQuery } from "@/features/alerts/pushQueries";
import { usePushProblem } from "@/features/alerts/usePushProblem";
import { formatAge, formatCoarseDuration } from "@/i18n/format";
import type { ScreenProps } from "@/lib/navigation";
import { Row, Text } from "@/ui";
import { hasRole, HOUR_MS } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SafetyInputs } from "../evaluateSafety";
import { getResultDefinition, type SafetyResult } from "../safetyResults";

const ICON_PROPS_BY_STATUS = {
  failed: { icon: "warning", iconColor: "accent" },
  inconclusive: { icon: "information-circle", iconColor: "secondaryText" },
  passed: { icon: "checkmark-circle", iconColor: "success" },
} as const;

/** Returns the function that leads to the remedy for `result`, if there is one. */
function useRemedy(result: SafetyResult, deviceId: string): (() => void) | undefined {
  const navigation = useNavigation<ScreenProps<"SafetyCheck">["navigation"]>();
  const pushProblem = usePushProblem();
  const { refetch: repeatRegistration } = useRegistrationQuery();
  const { target } = getResultDefinition(result);
  // Without a known problem, the server has dropped the token since its registration.
  if (target === "pushRemedy") return pushProblem ? pushProblem.remedy?.onPress : () => void repeatRegistration();
  if (target === "Settings") return () => navigation.popTo("Tabs", { screen: target });
  return target && (() => navigation.navigate(target, { deviceId }, { pop: true }));
}

export function SafetyRow({ result, inputs }: { result: SafetyResult; inputs: SafetyInputs }): ReactNode {
  const { t } = useTranslation();
  const { device, check, lastSeenAgeMs } = inputs;
  const openRemedy = useRemedy(result, device.id);
  const pushCause = usePushProblem()?.cause ?? "unregistered";
  const { status, minimumRole } = getResultDefinition(result);
  const missingRole = minimumRole && !hasRole(device.role, minimumRole) ? minimumRole : null;
  const textValues = {
    lastSeenAge: formatAge(lastSeenAgeMs ?? 0),
    batteryDuration: formatCoarseDuration((check.batteryHoursRemaining ?? 0) * HOUR_MS),
    memberRatio: t("safetyCheck.memberRatio", {
      reachable: String(check.reachableMemberCount),
      count: check.memberCount,
    }),
    pushCause: t(`alerts.push.causes.${pushCause}`),
    pushAdvice: t(`safetyCheck.pushAdvice.${pushCause}`),
  };
  return (
    <Row
      {...ICON_PROPS_BY_STATUS[status]}
      title={t(`safetyCheck.results.${result}.title`, textValues)}
      description={t(`safetyCheck.results.${result}.description`, textValues)}
      onPress={missingRole ? undefined : openRemedy}
    >
      {missingRole && <Text variant="caption">{t(`safetyCheck.askRole.${missingRole}`)}</Text>}
    </Row>
  );
}
