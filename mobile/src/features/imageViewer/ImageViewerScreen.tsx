import { idSchema } from '@gym/contract/common';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { Tag } from '../../ui/Tag';
import { spacing } from '../../ui/tokens';
import { ZoomableImage } from './ZoomableImage';

/** The screen that `openImageViewer` opens. */
export function ImageViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ imageIds?: string; index?: string }>();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const imageIds = idSchema.array().safeParse(params.imageIds?.split(',')).data ?? [];
  const initialIndex = imageIds[Number(params.index)] ? Number(params.index) : 0;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  if (imageIds.length === 0) {
    return <Redirect href="/" />;
  }

  return (
    <View style={styles.screen}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={imageIds}
        keyExtractor={(imageId) => imageId}
        renderItem={({ item, index }) => (
          <ZoomableImage
            imageId={item}
            label={`Photo ${index + 1} of ${imageIds.length}`}
            width={width}
            height={height}
          />
        )}
        getItemLayout={(_items, index) => ({ length: width, offset: width * index, index })}
        initialScrollIndex={initialIndex}
        onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
      />
      <View style={[styles.header, { top: insets.top + spacing.sm }]}>
        <IconButton icon={X} label="Close" variant="ink" onPress={router.back} />
        {imageIds.length > 1 && <Tag tone="ink" title={`${currentIndex + 1} of ${imageIds.length}`} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  header: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
