import { createInviteLink } from "@/lib/inviteLink";
import { createStyleHook, lightTheme, radii, sizes, typography } from "@/theme";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Svg, { G, Rect, Text } from "react-native-svg";
import { formatInviteCode } from "../inviteCode";

const WIDTH = 276;
const HEIGHT = 316;
const QR_SIZE = 174;
const Y_OFFSETS = { title: 32, qr: 52, code: 272, hint: 297 } as const;
const FONTS = Platform.select({
  ios: { text: "System", code: "Menlo" },
  default: { text: "sans-serif", code: "monospace" },
});

/** The QR and the code in one SVG, which is also the shared image. It is dark on light in both themes, for scanners. */
export function InviteImage({ code, ref }: { code: string; ref: Ref<Svg> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { card, text, secondaryText } = lightTheme.colors;
  const textProps = { x: WIDTH / 2, textAnchor: "middle", fontFamily: FONTS.text, fill: text } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t("sharing.invites.imageLabel", { code: [...code].join(" ") })}
      style={styles.frame}
    >
      <Svg ref={ref} width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} fill={card} />
        <Text {...textProps} y={Y_OFFSETS.title} fontSize={typography.rowTitle.fontSize} fontWeight="bold">
          {t("sharing.invites.imageTitle")}
        </Text>
        <G transform={`translate(${(WIDTH - QR_SIZE) / 2} ${Y_OFFSETS.qr})`}>
          <QRCode value={createInviteLink(code)} size={QR_SIZE} color={text} backgroundColor={card} />
        </G>
        <Text
          {...textProps}
          y={Y_OFFSETS.code}
          fontFamily={FONTS.code}
          fontSize={typography.headline.fontSize}
          fontWeight="bold"
        >
          {formatInviteCode(code)}
        </Text>
        <Text {...textProps} y={Y_OFFSETS.hint} fontSize={typography.badge.fontSize} fill={secondaryText}>
          {t("sharing.invites.imageHint")}
        </Text>
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
  },
}));
