import { useEffect, useState } from 'react';
import { useUserServices } from '../../hooks/useServices';
import { getBackoffDelayMs } from '../../services/backoff';
import { getFileSource } from '../../services/files/localFiles';
import { loadFile } from '../../services/files/transfers';
import { useAppSelector } from '../../store/hooks';

type FileUri = { uri?: string; error?: unknown; retry(): void };

/** Loads a file's local URI. It keeps retrying, because a file can reach the server after its record. */
export function useFileUri(fileId: string): FileUri {
  const services = useUserServices();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const [result, setResult] = useState<{ fileId: string; uri?: string; error?: unknown }>();
  const [retryCount, setRetryCount] = useState(0);
  const uri = result?.fileId === fileId ? result.uri : undefined;

  useEffect(() => {
    if (uri) {
      return undefined;
    }
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    loadFile(services, fileId)
      .then(file => getFileSource(services, file))
      .then(
        source => isCurrent && setResult({ fileId, uri: source.uri }),
        (error: unknown) => {
          if (isCurrent) {
            setResult({ fileId, error });
            retryTimer = setTimeout(
              () => setRetryCount(retryCount + 1),
              getBackoffDelayMs(retryCount + 1),
            );
          }
        },
      );
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [services, fileId, uri, isOnline, retryCount]);

  return {
    uri,
    error: result?.fileId === fileId ? result.error : undefined,
    retry: () => setRetryCount(count => count + 1),
  };
}
