import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Room } from "@/src/components/artwork/Room";
import { Columns } from "@/src/components/Columns";
import { LetterCard } from "@/src/components/LetterCard";
import { Section } from "@/src/components/Section";
import { useRoomProps } from "@/src/hooks/useRoomProps";
import { GAP, RADIUS } from "@/src/ui/styles/layout";

import { Greeting } from "./Greeting";
import { QuickSessionChips } from "./QuickSessionChips";
import { ThreeBreathsSection } from "./ThreeBreathsSection";
import { WindDownButton } from "./WindDownButton";

const MARGIN = 24;
/** Below this window width, the room beside the actions is narrower than a phone. */
const LARGE_ROOM_WIDTH = 1000;

function GreetingRoom(): ReactNode {
  const roomProps = useRoomProps();
  const { width } = useWindowDimensions();
  const [greetingHeight, setGreetingHeight] = useState(0);
  const isLarge = width >= LARGE_ROOM_WIDTH;

  return (
    <Room {...roomProps} wallHeight={greetingHeight} style={styles.room}>
      <View
        style={isLarge ? styles.largeGreeting : styles.greeting}
        onLayout={({ nativeEvent }) => setGreetingHeight(nativeEvent.layout.height)}
      >
        <Greeting isNight={roomProps.isNight} isLarge={isLarge} />
      </View>
    </Room>
  );
}

/** The room is beside the actions in landscape, and above them in portrait. */
export function WideHome(): ReactNode {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingRight: right, paddingBottom: bottom };

  const otherSessions = (
    <>
      <Section title="Quick sessions">
        <QuickSessionChips />
      </Section>
      <WindDownButton />
    </>
  );

  if (height > width) {
    return (
      <View style={[styles.fill, insetStyle]}>
        <ScrollView contentContainerStyle={styles.portrait}>
          <View style={styles.portraitRoom}>
            <GreetingRoom />
          </View>
          <Columns
            first={
              <>
                <ThreeBreathsSection />
                <LetterCard />
              </>
            }
            second={otherSessions}
          />
        </ScrollView>
      </View>
    );
  }

  return (
    <View style={[styles.fill, styles.landscape, insetStyle]}>
      <View style={styles.landscapeRoom}>
        <View style={[styles.fill, width < LARGE_ROOM_WIDTH && styles.smallRoom]}>
          <GreetingRoom />
        </View>
      </View>
      <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
        <ThreeBreathsSection />
        {otherSessions}
        <LetterCard />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: { flex: 1, borderRadius: RADIUS.sheet },
  greeting: { padding: 20, paddingBottom: 4 },
  largeGreeting: { padding: 32, paddingBottom: 8 },
  portrait: { flexGrow: 1, gap: MARGIN, padding: MARGIN },
  portraitRoom: { flexGrow: 1, minHeight: 480 },
  landscape: { flexDirection: "row" },
  smallRoom: { maxHeight: 470 },
  landscapeRoom: { flex: 1, justifyContent: "center", marginVertical: MARGIN, marginLeft: MARGIN },
  sidebar: { flexGrow: 0, width: "36%", minWidth: 372, maxWidth: 480 },
  sidebarContent: { flexGrow: 1, justifyContent: "center", gap: GAP, padding: MARGIN },
});
