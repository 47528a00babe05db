import wavesIcon from "@iconify-icons/mdi/waves";
import sunIcon from "@iconify-icons/mdi/white-balance-sunny";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/src/components/Card";
import { Icon, type IconSource } from "@/src/components/Icon";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { formatSofterCount } from "@/src/lib/journey/feelingCounts";
import {
  getBestOption,
  hasConclusiveLead,
  MIN_RANKED_ANSWERS,
  type RankedOption,
  rankOptions,
} from "@/src/lib/journey/rankOptions";
import type { FeelingSummary } from "@/src/lib/journey/summarizeFeelings";
import { selectFormatters } from "@/src/store/selectors/common";
import { GAP } from "@/src/ui/styles/layout";

import { usePatternNames } from "./usePatternNames";

const MIN_CARD_WIDTH = 165;

interface BestOptionCardProps<Key> {
  icon: IconSource;
  title: string;
  ranking: RankedOption<Key>[];
  getName: (key: Key) => string;
  /** Completes "It takes 3 answers ...". */
  requirement: string;
}

function BestOptionCard<Key>(props: BestOptionCardProps<Key>): ReactNode {
  const { icon, title, ranking, getName, requirement } = props;
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  const best = getBestOption(ranking);
  const runnerUp = getBestOption(ranking.slice(1));

  return (
    <Card accessible style={[styles.card, { flexBasis }]}>
      <Icon icon={icon} color="secondary" />
      <Text variant="small" color="onSurfaceVariant">
        {hasConclusiveLead(ranking) ? "Works best so far" : title}
      </Text>
      <Text variant="heading">{best ? getName(best.key) : "Too soon to say"}</Text>
      <Text variant="small" color="onSurfaceVariant">
        {best
          ? `${formatSofterCount(best.counts)} softer`
          : `It takes ${MIN_RANKED_ANSWERS} answers ${requirement}, one of them softer.`}
      </Text>
      {runnerUp && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.runnerUp}>
          {`Then ${getName(runnerUp.key)}\n${formatSofterCount(runnerUp.counts)} softer`}
        </Text>
      )}
    </Card>
  );
}

export function BestOptions(props: Pick<FeelingSummary, "byPatternId" | "byHour">): ReactNode {
  const getPatternName = usePatternNames();
  const { formatMinuteOfDay } = useAppSelector(selectFormatters);

  return (
    <View style={styles.row}>
      <BestOptionCard
        icon={wavesIcon}
        title="Best so far"
        ranking={rankOptions(props.byPatternId)}
        getName={getPatternName}
        requirement="for a pattern"
      />
      <BestOptionCard
        icon={sunIcon}
        title="Calmest so far"
        ranking={rankOptions(props.byHour)}
        getName={(hour) => `${formatMinuteOfDay(hour * 60)}–${formatMinuteOfDay((hour + 1) * 60)}`}
        requirement="in the same hour"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  card: { flexGrow: 1, flexShrink: 1, gap: 2 },
  runnerUp: { marginTop: 4 },
});
