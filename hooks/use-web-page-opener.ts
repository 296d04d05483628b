import { useLinkOpener } from "@/hooks/use-link-opener";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";

type WebPageOpener = {
  openWebPage: (page: "help" | "privacy" | "terms") => void;
  failureMessage: string | null;
};

/** Opens one of the server's pages in the user's language. */
export function useWebPageOpener(): WebPageOpener {
  const { apiUrl } = useServices();
  const { language } = useTranslation();
  const { openLink, failureMessage } = useLinkOpener();
  return {
    openWebPage: (page) => openLink(`${apiUrl}/${page}?lang=${language}`),
    failureMessage,
  };
}
