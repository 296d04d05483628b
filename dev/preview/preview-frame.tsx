import { useEffect, type ReactNode } from "react";
import { useStore } from "react-redux";
import { useServices } from "@/hooks/use-services";

/** Exposes the store and the fakes as `window.dayleaf`, for the console and the tests. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const services = useServices();
  useEffect(() => {
    Object.assign(window, { dayleaf: { store, services } });
  }, [store, services]);
  return children;
}
