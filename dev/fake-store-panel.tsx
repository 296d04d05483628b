import { usePathname } from "expo-router";
import { Fragment, useState, type ComponentType, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { RadioOption } from "@/components/ui/radio-option";
import { Text } from "@/components/ui/text";

import {
  FAKE_BILLING_MODES,
  type FakeBilling,
  type FakeBillingMode,
} from "./fakeBilling";

type Wrapper = ComponentType<{ children: ReactNode }>;

// On iOS the Premium route is a native modal, which covers ordinary views.
const Overlay = Platform.OS === "ios" ? FullWindowOverlay : Fragment;

/** A button over the Premium sheet that commands the fake store. */
function FakeStorePanel({ billing }: { billing: FakeBilling }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectMode(mode: FakeBillingMode): void {
    billing.setMode(mode);
    setIsOpen(false);
  }

  function approvePurchase(): void {
    billing.approvePendingPurchase();
    setIsOpen(false);
  }

  if (usePathname() !== "/premium") {
    return null;
  }
  return (
    <Overlay>
      <View testID="fake-store-panel" className="absolute end-20 top-20">
        {isOpen ? (
          <Card className="gap-2">
            <Text weight="bold">Fake store</Text>
            {FAKE_BILLING_MODES.map((mode) => (
              <RadioOption
                key={mode}
                label={mode}
                isSelected={billing.mode === mode}
                onSelect={() => selectMode(mode)}
              />
            ))}
            <Button
              isCompact
              variant="tinted"
              label="Approve pending"
              onPress={approvePurchase}
            />
          </Card>
        ) : (
          <IconButton
            icon="construct-outline"
            accessibilityLabel="Fake store"
            onPress={() => setIsOpen(true)}
          />
        )}
      </View>
    </Overlay>
  );
}

export function addFakeStorePanel(
  billing: FakeBilling,
  Inner: Wrapper = Fragment,
): Wrapper {
  return function WrapperWithPanel({ children }) {
    return (
      <Inner>
        {children}
        <FakeStorePanel billing={billing} />
      </Inner>
    );
  };
}
