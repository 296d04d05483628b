import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { useTranslation } from "@/hooks/use-translation";

const MAX_SEARCH_LENGTH = 100;

type Props = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: Props): ReactNode {
  const { translate } = useTranslation();
  return (
    <TextField
      label={translate("library.search")}
      isLabelHidden
      placeholder={translate("library.searchPlaceholder")}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value ? (
          <IconButton
            icon="close"
            accessibilityLabel={translate("library.clearSearch")}
            onPress={() => onChange("")}
          />
        ) : (
          <View className="w-12 items-center">
            <Icon name="search" color="muted-foreground" />
          </View>
        )
      }
    />
  );
}
