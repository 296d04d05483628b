import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Row, RowGroup } from "@/components/ui/row";
import { useTranslation } from "@/hooks/use-translation";

export function LibraryLink(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  return (
    <RowGroup>
      <Row
        icon="library"
        label={translate("library.title")}
        detail={translate("library.linkDetail")}
        onPress={() => router.push("/library")}
      />
    </RowGroup>
  );
}
