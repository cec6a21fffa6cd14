/** Each poster with its base colour. `npm run generate:images` renders the files from assets/artwork-sources. */
export const artworkImages = {
  'class-boxing': { color: '#F2545B', source: require('../../assets/artwork/class-boxing.webp') },
  'class-crossfit': { color: '#FFC53D', source: require('../../assets/artwork/class-crossfit.webp') },
  'class-generic': { color: '#6FE0B8', source: require('../../assets/artwork/class-generic.webp') },
  'class-hiit': { color: '#D3F54A', source: require('../../assets/artwork/class-hiit.webp') },
  'class-pilates': { color: '#FFA3C7', source: require('../../assets/artwork/class-pilates.webp') },
  'class-spinning': { color: '#FF7551', source: require('../../assets/artwork/class-spinning.webp') },
  'class-strength': { color: '#6DB8FF', source: require('../../assets/artwork/class-strength.webp') },
  'class-yoga': { color: '#B7A6FF', source: require('../../assets/artwork/class-yoga.webp') },
  'shop-bottle': { color: '#6DB8FF', source: require('../../assets/artwork/shop-bottle.webp') },
  'shop-class-pack': { color: '#B7A6FF', source: require('../../assets/artwork/shop-class-pack.webp') },
  'shop-massage': { color: '#E6D5BC', source: require('../../assets/artwork/shop-massage.webp') },
  'shop-membership': { color: '#D3F54A', source: require('../../assets/artwork/shop-membership.webp') },
  'shop-nutrition': { color: '#6FE0B8', source: require('../../assets/artwork/shop-nutrition.webp') },
  'shop-protein': { color: '#FF7551', source: require('../../assets/artwork/shop-protein.webp') },
  'shop-t-shirt': { color: '#FFC53D', source: require('../../assets/artwork/shop-t-shirt.webp') },
  'shop-towel': { color: '#FFA3C7', source: require('../../assets/artwork/shop-towel.webp') },
} satisfies Record<string, { color: string; source: number }>;

export type ArtworkImageName = keyof typeof artworkImages;
