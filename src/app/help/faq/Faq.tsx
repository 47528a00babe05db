import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { useServices } from "@/src/hooks/useServices";
import { RADIUS } from "@/src/ui/styles/layout";

import { FaqItem } from "./FaqItem";
import { FAQ_TOPICS, type FaqTopic, getFaqEntries } from "./topics";

export function Faq(): ReactNode {
  const colors = useColors();
  const { device } = useServices();
  const [selectedTopic, setSelectedTopic] = useState<FaqTopic>("Calls");

  return (
    <>
      <View role="radiogroup" aria-label="Topic" style={styles.topics}>
        {FAQ_TOPICS.map((topic) => {
          const isSelected = topic === selectedTopic;
          const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
          return (
            <Touchable
              key={topic}
              role="radio"
              label={topic}
              aria-checked={isSelected}
              onPress={() => setSelectedTopic(topic)}
              style={styles.topic}
            >
              <View style={[styles.chip, { backgroundColor }]}>
                <Text variant="smallBold" color={isSelected ? "onPrimary" : "onSurface"} isCentered>
                  {topic}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <ListCard>
        {getFaqEntries(selectedTopic, device).map((entry) => (
          <FaqItem key={entry.question} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -4 },
  topic: { flexGrow: 1, justifyContent: "center", borderRadius: RADIUS.pill },
  chip: { paddingHorizontal: 10, paddingVertical: 9, borderRadius: RADIUS.pill },
});
