import { spacing } from "@/theme";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { OfflineBanner } from "./OfflineBanner";
import { Text } from "./Text";

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.2;

export interface ScreenHeaderProps {
  title: string;
  /** The secondary line above the title. */
  overline?: string;
  /** IconButtons at the end of the title line. */
  actions?: ReactNode;
}

/** The title block with the offline banner. Outside the tabs it has a back button. */
export function ScreenHeader({ title, overline, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.header, { paddingTop: top + spacing.lg }]}>
      <View role="banner" style={styles.titleLine}>
        {!isTabScreen && (
          <IconButton icon="chevron-back" accessibilityLabel={t("common.back")} onPress={() => navigation.goBack()} />
        )}
        <View style={styles.titles}>
          {!!overline && (
            <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
});
