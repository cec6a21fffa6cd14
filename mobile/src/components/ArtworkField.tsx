import { artworkNameSchema, type ArtworkName } from '@gym/contract/common';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useImageUpload } from '../hooks/useImageUpload';
import { Button } from '../ui/Button';
import { Field, type FieldProps } from '../ui/form/Field';
import { Poster } from '../ui/Poster';
import { useTheme } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { Artwork } from './Artwork';
import { UploadProgress } from './UploadProgress';

interface ArtworkValue {
  artworkName: ArtworkName;
  imageId: string | null;
}

interface ArtworkFieldProps extends FieldProps {
  value: ArtworkValue;
  onChange: (value: ArtworkValue) => void;
  /** Limits the posters to one family. */
  category?: 'class' | 'shop';
}

/** Picks a poster, or uploads a photo that replaces it. */
export function ArtworkField({ value, onChange, category, ...fieldProps }: ArtworkFieldProps): ReactNode {
  const { colors } = useTheme();
  const { progress, pickAndUpload } = useImageUpload();
  const artworkNames = artworkNameSchema.options.filter((name) => !category || name.startsWith(category));

  return (
    <Field {...fieldProps}>
      <View style={styles.preview}>
        <Artwork subject={value} style={StyleSheet.absoluteFill} />
        {progress === null ? (
          <Button
            title={value.imageId ? 'Replace photo' : 'Upload a photo'}
            icon={ImagePlus}
            size="small"
            onPress={() => pickAndUpload((imageId) => onChange({ ...value, imageId }))}
          />
        ) : (
          <UploadProgress progress={progress} />
        )}
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {artworkNames.map((artworkName) => {
          const isSelected = value.imageId === null && value.artworkName === artworkName;
          return (
            <Touchable
              key={artworkName}
              role="radio"
              label={`${artworkName.replace(/^(class|shop)-/, '')} poster`}
              aria-checked={isSelected}
              onPress={() => onChange({ artworkName, imageId: null })}
              style={[styles.option, { borderColor: isSelected ? colors.text : 'transparent' }]}
            >
              <Poster name={artworkName} style={styles.poster} />
            </Touchable>
          );
        })}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 160,
    borderRadius: radii.card,
    overflow: 'hidden',
    padding: spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  option: { padding: 2, borderWidth: 2, borderRadius: radii.field + 4 },
  poster: { width: 52, height: 52, borderRadius: radii.field },
});
