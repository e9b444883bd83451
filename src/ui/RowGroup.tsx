import { createStyleHook, sizes, spacing } from "@/theme";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { SectionHeading } from "./SectionHeading";

/** An outlined card of rows with separators, under an optional section label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!label && <SectionHeading label={label} />}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.separator} />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: spacing.sm },
  card: { gap: 0, padding: 0 },
  separator: { height: sizes.outline, marginHorizontal: spacing.card, backgroundColor: colors.outline },
}));
