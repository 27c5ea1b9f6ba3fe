import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { keepPicture } from '../../services/pictures';
import { selectOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';

interface Props extends Omit<ImageProps, 'source'> {
  /** A path on our server, or the address of a photo on this device. */
  uri: string | null | undefined;
  /** Left out for a picture that only decorates a labelled control. */
  label?: string;
}

const ON_THIS_DEVICE = /^(blob|data|file|content):/;

/** The picture's address on this device, once it is here. */
export function useKeptPicture(uri: Props['uri']): string | undefined {
  const online = useAppSelector(selectOnline);
  const [kept, setKept] = useState<{ path: string; address: string }>();
  const path = uri?.startsWith('/') ? uri : undefined;

  useEffect(() => {
    if (!path) return;
    let wanted = true;
    // A picture that cannot be had leaves its tile empty, and is tried again when the connection returns.
    keepPicture(path).then(
      (address) => wanted && setKept({ path, address }),
      () => undefined,
    );
    return () => void (wanted = false);
  }, [path, online]);

  const local = uri && ON_THIS_DEVICE.test(uri) ? uri : undefined;
  return kept && kept.path === path ? kept.address : local;
}

export function Picture({ uri, label = '', contentFit = 'contain', ...props }: Props): ReactElement {
  const source = useKeptPicture(uri);
  return (
    <Image
      {...props}
      source={source}
      contentFit={contentFit}
      cachePolicy="memory"
      accessibilityLabel={label}
      alt={label}
    />
  );
}
