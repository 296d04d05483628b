import { useEffect, useState } from "react";

import { useServices } from "@/hooks/use-services";

/** Returns the cached file of a lesson's `audioPath`, else its URL; null while resolving. */
export function useAudioUri(audioPath: string | null): string | null {
  const { apiUrl, audioCache } = useServices();
  const [resolved, setResolved] = useState<{ audioPath: string; uri: string } | null>(
    null,
  );

  useEffect(() => {
    if (audioPath) {
      const url = apiUrl + audioPath;
      void audioCache
        .getLocalUri(url)
        .then((localUri) => setResolved({ audioPath, uri: localUri ?? url }));
    }
  }, [apiUrl, audioCache, audioPath]);

  return resolved?.audioPath === audioPath ? resolved.uri : null;
}
