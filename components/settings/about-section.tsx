import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { SectionTitle } from "@/components/ui/screen-header";
import { useTranslation } from "@/hooks/use-translation";
import { useWebPageOpener } from "@/hooks/use-web-page-opener";

export function AboutSection(): ReactNode {
  const { translate } = useTranslation();
  const { openWebPage, failureMessage } = useWebPageOpener();
  return (
    <>
      <SectionTitle title={translate("settings.about")} />
      <RowGroup>
        <Row
          icon="help-circle"
          label={translate("settings.help")}
          onPress={() => openWebPage("help")}
        />
        <Row
          icon="shield-checkmark"
          label={translate("common.privacy")}
          onPress={() => openWebPage("privacy")}
        />
        <Row
          icon="document-text"
          label={translate("common.terms")}
          onPress={() => openWebPage("terms")}
        />
      </RowGroup>
      {failureMessage ? <Notice kind="error" message={failureMessage} /> : null}
    </>
  );
}
