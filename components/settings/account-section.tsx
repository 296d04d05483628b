import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { DataExportSheet } from "@/components/settings/data-export-sheet";
import { SignOutSheet } from "@/components/settings/sign-out-sheet";
import { Row, RowGroup } from "@/components/ui/row";
import { SectionTitle } from "@/components/ui/screen-header";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useTranslation } from "@/hooks/use-translation";

export function AccountSection(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <SectionTitle title={translate("settings.account")} />
      <RowGroup>
        <Row
          icon="key"
          label={translate(
            user.has_password ? "settings.changePassword" : "settings.addPassword",
          )}
          detail={translate("settings.passwordDetail")}
          onPress={() => router.navigate("/account/confirm-email?purpose=new_password")}
        />
        <Row
          icon="download"
          label={translate("library.export.title")}
          onPress={() => setIsExporting(true)}
        />
        <Row
          icon="log-out"
          label={translate("settings.signOut")}
          onPress={() => setIsSigningOut(true)}
        />
        <Row
          icon="trash"
          label={translate("settings.deleteAccount")}
          isDestructive
          onPress={() => router.navigate("/account/delete")}
        />
      </RowGroup>
      {isExporting && <DataExportSheet onClose={() => setIsExporting(false)} />}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
