import { createStyleHook, spacing } from "@/theme";
import { BrandMark, Button, ErrorNotice, Inline, Text, useScreenContentStyle } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MARK_SIZE = 36;

interface AuthLayoutProps {
  /** Selects the headline and the submit label. */
  formName: "signIn" | "register" | "forgot" | "reset";
  submission: { error: Error | null; isPending: boolean };
  onSubmit: () => void;
  link: { label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthLayout({ formName, submission, onSubmit, link, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        <Inline style={styles.brand}>
          <BrandMark size={MARK_SIZE} />
          <Text variant="heading">{t("common.appName")}</Text>
        </Inline>
        <View accessible role="heading" style={styles.headline}>
          <Text variant="headline">{t(`auth.${formName}.headline`)}</Text>
          <Text variant="headline" color="secondaryText">
            {t(`auth.${formName}.subheadline`)}
          </Text>
        </View>
        {children}
        <View style={styles.footer}>
          <ErrorNotice error={submission.error} onRetry={onSubmit} />
          <Button label={t(`auth.${formName}.submit`)} isLoading={submission.isPending} onPress={onSubmit} />
          <Button variant="link" size="small" {...link} />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  brand: { marginTop: spacing.xl },
  headline: { marginTop: spacing.xxl, marginBottom: spacing.lg },
  footer: { gap: spacing.sm, marginTop: "auto" },
}));
