import { useState, type ComponentProps, type ReactNode } from "react";

import { Icon } from "@/components/ui/icon";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";
import { MIN_PASSWORD_LENGTH } from "@/lib/account-inputs";

type Props = Omit<ComponentProps<typeof TextField>, "label"> & { isNew: boolean };

export function PasswordField({ isNew, ...fieldProps }: Props): ReactNode {
  const { translate } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={translate(isNew ? "auth.newPassword" : "auth.password")}
      hint={
        isNew
          ? translate("auth.passwordHint", { length: MIN_PASSWORD_LENGTH })
          : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <Touchable
          accessibilityLabel={translate(
            isVisible ? "auth.hidePassword" : "auth.showPassword",
          )}
          onPress={() => setIsVisible(!isVisible)}
          className="items-center justify-center"
        >
          <Icon name={isVisible ? "eye-off-outline" : "eye-outline"} size={24} />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}
