import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { artworkImages, type ArtworkImageName } from './artworkImages';

/** Bundled artwork, cropped from the centre. Decorative: screen readers skip it. */
export function Poster({ name, style }: { name: ArtworkImageName; style: StyleProp<ImageStyle> }): ReactNode {
  const { source, color } = artworkImages[name];
  return (
    <Image source={source} contentFit="cover" accessible={false} alt="" style={[{ backgroundColor: color }, style]} />
  );
}
