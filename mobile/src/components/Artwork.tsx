import type { ArtworkName } from '@gym/contract/common';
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

/** The photo that staff uploaded for `subject`, or its poster. */
export function Artwork({
  subject,
  size = 'large',
  style,
}: {
  subject: Illustrated;
  size?: 'small' | 'large';
  style: StyleProp<ImageStyle>;
}): ReactNode {
  return subject.imageId ? (
    <RemoteImage imageId={subject.imageId} size={size} style={style} />
  ) : (
    <Poster name={subject.artworkName} style={style} />
  );
}

export function Thumbnail({ subject, size = 60 }: { subject: Illustrated; size?: number }): ReactNode {
  return <Artwork subject={subject} size="small" style={{ width: size, height: size, borderRadius: radii.field }} />;
}
