import { Platform } from 'react-native';

export const fontFamilies = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_800ExtraBold',
};

/** Phones scale text with the system setting. Browsers do so only for sizes in rem. */
function toScalableSize(size) {
  return Platform.OS === 'web' ? `${size / 16}rem` : size;
}

function createVariant(weight, fontSize, lineHeight) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize: toScalableSize(fontSize),
    lineHeight: toScalableSize(lineHeight),
  };
}

export const textVariants = {
  display: createVariant('bold', 38, 44),
  title: createVariant('bold', 28, 33),
  subtitle: createVariant('bold', 23, 28),
  heading: createVariant('bold', 18, 23),
  button: createVariant('bold', 17, 22),
  body: createVariant('regular', 16, 22),
  label: createVariant('semibold', 16, 21),
  caption: createVariant('regular', 14, 19),
  captionStrong: createVariant('semibold', 14, 19),
  badge: createVariant('bold', 14, 19),
  small: createVariant('semibold', 12, 16),
};
