import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ListCard } from "@/src/components/Card";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";
import { useServices } from "@/src/hooks/useServices";
import { RADIUS, SCREEN_PADDING } from "@/src/ui/styles/layout";

import { FaqItem } from "./FaqItem";
import { FAQ_TOPICS, type FaqTopic, getFaqEntries } from "./topics";

export function Faq(): ReactNode {
  const colors = useColors();
  const { device } = useServices();
  const [selectedTopic, setSelectedTopic] = useState<FaqTopic>("Calls");

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label="Topic"
        style={styles.scroller}
        contentContainerStyle={styles.topics}
      >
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
      </ScrollView>
      <ListCard>
        {getFaqEntries(selectedTopic, device).map((entry) => (
          <FaqItem key={entry.question} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Chips that do not fit scroll to the edge of the screen.
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -8 },
  topics: { flexGrow: 1, gap: 6, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  topic: { flexGrow: 1, justifyContent: "center", borderRadius: RADIUS.pill },
  chip: { paddingHorizontal: 8, paddingVertical: 9, borderRadius: RADIUS.pill },
});
