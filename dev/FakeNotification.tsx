import closeIcon from "@iconify-icons/mdi/close";
import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIcon } from "@/src/components/artwork/AppIcon";
import { Card } from "@/src/components/Card";
import { IconButton } from "@/src/components/IconButton";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { ANSWER_TIMEOUT_MS } from "@/src/lib/calls/callState";
import { ANSWER_LABEL, SNOOZE_LABEL } from "@/src/lib/calls/notifications";
import { selectNow } from "@/src/store/selectors/common";
import { previewSound } from "@/src/store/session/controls";
import { GAP } from "@/src/ui/styles/layout";

import type { DevServices } from "./createDevServices";

function Action(props: { label: string; text: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={props.label} onPress={props.onPress} style={styles.action}>
      <Text variant="smallBold" color="primary">
        {props.text}
      </Text>
    </Touchable>
  );
}

/** Shows the latest notification of the fake, with its sound, until it times out as on Android. */
export function FakeNotification({ services: { push } }: { services: DevServices }): ReactNode {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const now = useAppSelector(selectNow);
  const notification = useSyncExternalStore(push.subscribe, push.getDisplayed).findLast(
    ({ time, isCall }) => isCall && now < time + ANSWER_TIMEOUT_MS,
  );

  useEffect(() => {
    if (notification && notification.sound !== "silent") {
      void dispatch(previewSound(notification.sound));
    }
  }, [dispatch, notification]);

  if (!notification) return null;
  const { id, title, body } = notification;
  return (
    <View role="alert" style={[styles.overlay, { top: top + GAP }]}>
      <Card style={styles.card}>
        <AppIcon size={40} />
        <View style={styles.content}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="small">{body}</Text>
          <View style={styles.actions}>
            <Action label="Answer call" text={ANSWER_LABEL} onPress={() => void push.tap(id)} />
            <Action label="Snooze call" text={SNOOZE_LABEL} onPress={() => void push.snooze(id)} />
          </View>
        </View>
        <IconButton label="Dismiss call" icon={closeIcon} onPress={() => void push.cancel(id)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: GAP,
    right: GAP,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: GAP,
    width: "100%",
    maxWidth: 420,
    paddingRight: 4,
    paddingBottom: 0,
    boxShadow: "0 8px 28px rgba(23, 26, 46, 0.3)",
  },
  content: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 20 },
  action: { justifyContent: "center" },
});
