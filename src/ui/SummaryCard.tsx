import { createStyleHook, radii, spacing, summaryTheme, ThemeContext } from "@/theme";
import type { ReactNode } from "react";
import { Card } from "./Card";

/** The near-black card at the top of a data screen. Its children use summaryTheme. */
export function SummaryCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ThemeContext value={summaryTheme}>{children}</ThemeContext>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.page,
    borderRadius: radii.summaryCard,
    borderColor: colors.summaryOutline,
    backgroundColor: colors.summaryCard,
  },
}));
