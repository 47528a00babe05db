import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";

import { useColors } from "@/src/hooks/useColors";
import type { ColorName } from "@/src/ui/styles/colors";
import { CARD_PADDING, RADIUS } from "@/src/ui/styles/layout";

interface CardProps extends ViewProps {
  background?: ColorName;
}

export function Card({ background = "surface", style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const borderColor = colors[background === "surface" ? "outlineVariant" : background];
  return (
    <View
      style={[styles.card, { backgroundColor: colors[background], borderColor }, style]}
      {...props}
    />
  );
}

/** A card of rows, with a divider between each two children. */
export function ListCard({ children, style, ...props }: ViewProps): ReactNode {
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderRadius: RADIUS.card, borderWidth: 1 },
  list: { paddingVertical: 2 },
});
