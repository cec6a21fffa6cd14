import type { ImageSize } from '@gym/contract/media';
import { Image, type ImageStyle } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAppDispatch } from '../store/hooks';
import { getServices } from '../store/services';
import { useTheme } from '../ui/theme';

interface RemoteImageProps {
  imageId: string;
  /** The longest edge: 256, 640 or 1440 pixels. */
  size: ImageSize;
  style: StyleProp<ImageStyle>;
  /** Shown blurred while the image loads. */
  thumbhash?: string;
  contentFit?: 'cover' | 'contain';
  /** Shown when the image cannot be loaded. */
  fallback?: ReactNode;
}

/** An uploaded image, downloaded with the user's access token. Screen readers skip it. */
export function RemoteImage({
  imageId,
  size,
  style,
  thumbhash,
  contentFit = 'cover',
  fallback,
}: RemoteImageProps): ReactNode {
  const { colors } = useTheme();
  const { apiUrl, apiClient, tokenStore } = getServices(useAppDispatch());
  const isOnline = useIsOnline();
  const [accessToken, setAccessToken] = useState<string>();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  useEffect(() => {
    void tokenStore.getTokens().then((tokens) => setAccessToken(tokens?.accessToken));
  }, [tokenStore, imageId]);

  const uri = `${apiUrl}/images/${imageId}/${size}`;
  const source = useMemo(
    () => (accessToken ? { uri, headers: { authorization: `Bearer ${accessToken}` }, cacheKey: uri } : null),
    [uri, accessToken],
  );
  // A new token or a restored connection starts another attempt.
  const attemptKey = `${uri} ${accessToken} ${isOnline}`;

  async function handleError(): Promise<void> {
    setFailedAttemptKey(attemptKey);
    // The image loader reports no status. Any API request refreshes the token if it has expired.
    await apiClient.sendRequest({ url: '/me' });
    setAccessToken((await tokenStore.getTokens())?.accessToken);
  }

  const frameStyle = [{ backgroundColor: colors.surfaceElevated }, style];
  if (failedAttemptKey === attemptKey) {
    return (
      fallback ?? (
        <View style={[styles.unavailable, frameStyle]}>
          <ImageOff size={20} color={colors.textSecondary} />
        </View>
      )
    );
  }
  return (
    <Image
      source={source}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      recyclingKey={uri}
      transition={150}
      onError={handleError}
      accessible={false}
      alt=""
      style={frameStyle}
    />
  );
}

const styles = StyleSheet.create({
  unavailable: { alignItems: 'center', justifyContent: 'center' },
});
