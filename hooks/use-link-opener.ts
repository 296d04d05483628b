import { useState } from "react";
import { Linking } from "react-native";

import { useTranslation } from "@/hooks/use-translation";

type LinkOpener = {
  openLink: (url: string) => void;
  /** Set when the phone has no app for the link, as when its browser is restricted. */
  failureMessage: string | null;
};

export function useLinkOpener(): LinkOpener {
  const { translate } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return {
    openLink(url) {
      setFailedUrl(null);
      Linking.openURL(url).catch(() => setFailedUrl(url));
    },
    failureMessage: failedUrl && translate("common.linkFailed", { url: failedUrl }),
  };
}
