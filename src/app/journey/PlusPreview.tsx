import chevronDownIcon from "@iconify-icons/mdi/chevron-down";
import chevronUpIcon from "@iconify-icons/mdi/chevron-up";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/Badge";
import { Button } from "@/src/components/Button";
import { ListCard } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { ListRow, type ListRowProps } from "@/src/components/ListRow";
import { CARD_PADDING, GAP } from "@/src/ui/styles/layout";

interface PlusPreviewProps extends Pick<ListRowProps, "title" | "description" | "icon"> {
  /** The label of the button that opens the Paywall. */
  actionLabel: string;
  /** An example of the feature. It contains none of the user's data. */
  children: ReactNode;
}

/** A Plus feature as a free user sees it: a marked row that expands to an example. */
export function PlusPreview({ actionLabel, children, ...rowProps }: PlusPreviewProps): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const icon = isExpanded ? chevronUpIcon : chevronDownIcon;

  return (
    <ListCard>
      <ListRow
        {...rowProps}
        hasPlusBadge
        trailing={<Icon icon={icon} size={22} color="onSurfaceVariant" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.example}>
          <View style={styles.badge}>
            <Badge label="An example" />
          </View>
          {children}
          <Button
            label={actionLabel}
            variant="tonal"
            onPress={() => navigation.navigate("Paywall")}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  example: { gap: GAP, paddingVertical: CARD_PADDING },
  badge: { alignItems: "flex-start" },
});
