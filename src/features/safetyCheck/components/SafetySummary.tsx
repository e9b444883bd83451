import { spacing } from "@/theme";
import { Inline, RingGauge, SummaryCard, Text } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { filterResults, type SafetyResult } from "../safetyResults";
import { TestAlertButton } from "./TestAlertButton";

/** The result moves below the ring when it has less than this width. */
const MIN_RESULT_WIDTH = 150;

export function SafetySummary({ results }: { results: SafetyResult[] }): ReactNode {
  const { t } = useTranslation();
  const passedCount = filterResults(results, "passed").length;
  return (
    <SummaryCard>
      <Inline style={styles.summary}>
        <RingGauge
          fraction={passedCount / results.length}
          value={t("safetyCheck.ringValue", { passed: String(passedCount), total: String(results.length) })}
          label={t("safetyCheck.ringLabel")}
        />
        <View style={styles.result}>
          <Text color="secondaryText">{t("safetyCheck.question")}</Text>
          <Text variant="figure">
            {t("safetyCheck.failureCount", { count: filterResults(results, "failed").length })}
          </Text>
        </View>
      </Inline>
      <TestAlertButton />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "center", gap: spacing.lg },
  result: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_RESULT_WIDTH, gap: spacing.xs },
});
