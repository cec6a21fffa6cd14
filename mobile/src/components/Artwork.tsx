import type { ArtworkName } from '@gym/contract/common';
import type { ImageSize } from '@gym/contract/media';
import type { ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { Poster } from '../ui/Poster';
import { radii } from '../ui/tokens';
import { RemoteImage } from './RemoteImage';

/** A class type or a shop item. */
interface Illustrated {
  artworkName: ArtworkName;
  imageId: string | null;
}

interface ArtworkProps {
  subject: Illustrated;
  size?: ImageSize;
  style: StyleProp<ImageStyle>;
}

/** The photo that staff uploaded for `subject`, or its poster. */
export function Artwork({ subject, size = 'large', style }: ArtworkProps): ReactNode {
  const poster = <Poster name={subject.artworkName} style={style} />;
  return subject.imageId ? (
    <RemoteImage imageId={subject.imageId} size={size} style={style} fallback={poster} />
  ) : (
    poster
  );
}

export function Thumbnail({ subject, size = 60 }: { subject: Illustrated; size?: number }): ReactNode {
  return <Artwork subject={subject} size="small" style={{ width: size, height: size, borderRadius: radii.field }} />;
}
