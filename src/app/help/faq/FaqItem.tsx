import chevronDownIcon from "@iconify-icons/mdi/chevron-down";
import chevronUpIcon from "@iconify-icons/mdi/chevron-up";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/Badge";
import { Icon } from "@/src/components/Icon";
import { ListRow } from "@/src/components/ListRow";
import { Text } from "@/src/components/Text";
import { CARD_PADDING, GAP } from "@/src/ui/styles/layout";

import type { FaqEntry } from "./types";

export function FaqItem({ entry: { question, answer, steps } }: { entry: FaqEntry }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevronIcon = isExpanded ? chevronUpIcon : chevronDownIcon;

  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon icon={chevronIcon} size={22} color="onSurfaceVariant" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.answer}>
          {answer !== undefined && (
            <Text color="onSurfaceVariant" selectable>
              {answer}
            </Text>
          )}
          {steps?.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <Badge label={String(index + 1)} tone="secondary" />
              <Text color="onSurfaceVariant" style={styles.stepText}>
                {step}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: GAP, paddingBottom: CARD_PADDING },
  step: { flexDirection: "row", alignItems: "flex-start", gap: GAP },
  stepText: { flex: 1 },
});
