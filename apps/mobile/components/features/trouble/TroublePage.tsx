import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Page, Scroller } from "@/components/layout/Page";
import type { IconName } from "@/components/ui/Icon";
import { layout } from "@/components/ui/Panel";
import { IconTile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/theme/tokens";
import { ErrorDetail } from "./ErrorDetail";

/** A whole screen that says what went wrong. Its children are the ways on. */
export function TroublePage({
  testID,
  icon = "alert-triangle",
  title,
  body,
  detail,
  children,
}: {
  testID: string;
  icon?: IconName;
  title: string;
  body: string;
  detail?: string;
  children?: ReactNode;
}) {
  return (
    <Page>
      <Scroller dock={children}>
        <View
          testID={testID}
          role="alert"
          style={[layout.middle, styles.words]}
        >
          <IconTile icon={icon} tone="gold" />
          <Txt role="heading" aria-level={1} variant="title" centered>
            {title}
          </Txt>
          <Txt ink="muted" centered>
            {body}
          </Txt>
        </View>
        <ErrorDetail text={detail} />
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({ words: { padding: SPACE.s } });
