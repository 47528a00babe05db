import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useAppDispatch } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { SNOOZE_LABEL } from "@/src/lib/calls/notifications";
import { answerCall, snoozeCall } from "@/src/store/calls/responses";
import { GAP, RADIUS, SMALL_GAP } from "@/src/ui/styles/layout";

/** The actions of a delivered call's notification, inside the app. */
export function CallActions({ callId }: { callId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();

  return (
    <View style={styles.actions}>
      <Touchable
        label="Answer"
        onPress={() => void dispatch(answerCall(callId))}
        style={[styles.action, { backgroundColor: colors.primaryContainer }]}
      >
        <Text variant="bodyBold" color="onPrimaryContainer" isCentered>
          Answer
        </Text>
      </Touchable>
      <Touchable
        label={SNOOZE_LABEL}
        onPress={() => void dispatch(snoozeCall(callId))}
        style={[styles.action, { backgroundColor: colors.surfaceVariant }]}
      >
        <Text variant="bodyBold" isCentered>
          {SNOOZE_LABEL}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  action: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: GAP,
    borderRadius: RADIUS.chip,
  },
});
