import { createStyleHook, spacing } from "@/theme";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useBottomInset } from "./useBottomInset";

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** With false, the children fill the screen and do their own scrolling; a list uses useScreenContentStyle. */
  isScrollable?: boolean;
  /** The main action. It sits at the bottom of a short page and follows the content of a long one. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns the contentContainerStyle that keeps scrolling content within the page margin and above the bars. */
export function useScreenContentStyle(): ViewStyle {
  const paddingBottom = useBottomInset() + spacing.page;
  return { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom };
}

export function Screen({ isScrollable = true, footer, children, ...headerProps }: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          {children}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </ScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { gap: spacing.sm, marginTop: "auto", paddingTop: spacing.sm },
}));
