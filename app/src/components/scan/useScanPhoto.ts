import { photoPath } from '../../store/scans/persistence';
import { isOnServer, type ScanEntry } from '../../store/scans/slice';
import { useKeptPicture } from '../common/Picture';

/** The device's own photo until the server's copy is here. A rescan shows its original's meanwhile. */
export function useScanPhoto(scan: ScanEntry | undefined, pathOf = photoPath): string | undefined {
  const storedAs = scan?.outgoing?.kind === 'rescan' ? scan.outgoing.of : scan && isOnServer(scan) && scan.id;
  return useKeptPicture(storedAs ? pathOf(storedAs) : undefined) ?? scan?.localUri;
}
