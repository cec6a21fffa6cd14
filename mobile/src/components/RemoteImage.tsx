import type { ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';

interface RemoteImageProps {
  imageId: string;
  size: 'small' | 'large';
  style: StyleProp<ImageStyle>;
}

export function RemoteImage(_props: RemoteImageProps): ReactNode {
  return null;
}
