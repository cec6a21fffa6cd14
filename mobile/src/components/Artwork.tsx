import type { ArtworkName } from '@gym/contract/common';
import type { ImageSize } from '@gym/contract/media';
import type { ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { Poster } from '../ui/Poster';
import { radii } from '../ui/tokens';
import { useIsLargeText } from '../ui/useIsLargeText';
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

/** Decorates a row. With large text it is omitted, because the row's text needs the width. */
export function Thumbnail({ subject, size = 60 }: { subject: Illustrated; size?: number }): ReactNode {
  if (useIsLargeText()) {
    return null;
  }
  return <Artwork subject={subject} size="small" style={{ width: size, height: size, borderRadius: radii.field }} />;
}
