import type { ReactNode } from "react";

import { ErrorNotice } from "@/components/ui/notice";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { SectionTitle } from "@/components/ui/screen-header";
import { useProfileEditor } from "@/hooks/use-profile-editor";
import { useTranslation } from "@/hooks/use-translation";

export function LeagueSection(): ReactNode {
  const { translate } = useTranslation();
  const { profile, saveProfile, error } = useProfileEditor();
  return (
    <>
      <SectionTitle title={translate("common.tabs.league")} />
      <RowGroup>
        <SwitchRow
          icon="trophy"
          label={translate("league.settingLabel")}
          detail={translate(
            profile.league_enabled ? "league.settingOn" : "league.settingOff",
          )}
          isOn={profile.league_enabled}
          onChange={(isOn) => saveProfile({ league_enabled: isOn })}
        />
      </RowGroup>
      <ErrorNotice error={error} />
    </>
  );
}
