import openInNewIcon from "@iconify-icons/mdi/open-in-new";
import shieldIcon from "@iconify-icons/mdi/shield-lock-outline";
import starIcon from "@iconify-icons/mdi/star-outline";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { Columns } from "@/src/components/Columns";
import { Icon } from "@/src/components/Icon";
import { ListRow } from "@/src/components/ListRow";
import { Screen } from "@/src/components/Screen";
import { Section } from "@/src/components/Section";
import { useAppDispatch } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { toastShown } from "@/src/store/slices/toastSlice";

import { EraseRow } from "./data/EraseRow";
import { ExportRow } from "./data/ExportRow";
import { ImportRow } from "./data/ImportRow";
import { Faq } from "./faq/Faq";

export default function HelpScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { device, review } = useServices();
  const reviewUrl = review.getReviewUrl();

  function openStorePage(url: string): void {
    device.openUrl(url).catch(() => dispatch(toastShown("The store couldn't be opened.")));
  }

  return (
    <Screen title="Help & privacy" hasColumns onBack={navigation.goBack}>
      <Columns
        first={
          <Section title="Questions">
            <Faq />
          </Section>
        }
        second={
          <Section title="Your data">
            <ListCard>
              <ListRow
                icon={shieldIcon}
                title="Privacy"
                description="No account, no ads, no tracking"
                onPress={() => navigation.navigate("Privacy")}
              />
              <ExportRow />
              <ImportRow />
              <EraseRow />
            </ListCard>
            {reviewUrl !== null && (
              <ListCard>
                <ListRow
                  icon={starIcon}
                  title="Rate the app"
                  trailing={<Icon icon={openInNewIcon} size={20} color="onSurfaceVariant" />}
                  onPress={() => openStorePage(reviewUrl)}
                />
              </ListCard>
            )}
          </Section>
        }
      />
    </Screen>
  );
}
