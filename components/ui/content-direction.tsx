import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";

import { useTranslation } from "@/hooks/use-translation";
import { getDirection, type Direction } from "@/lib/languages";

const DirectionContext = createContext<Direction | null>(null);

/** Returns the enclosing `ContentDirection`, else the direction of the app's language. */
export function useDirection(): Direction {
  const { language } = useTranslation();
  return useContext(DirectionContext) ?? getDirection(language);
}

type Props = { direction: Direction; className?: string; children: ReactNode };

/** Lays out `children` in `direction`, whatever the app's: a lesson, a timeline, a code. */
export function ContentDirection({ direction, className, children }: Props): ReactNode {
  return (
    <DirectionContext value={direction}>
      <View className={className} style={{ direction }}>
        {children}
      </View>
    </DirectionContext>
  );
}
