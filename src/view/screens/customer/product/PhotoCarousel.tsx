import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import {
  createThemedStyles,
  IconButton,
  Illustration,
  radii,
  Row,
  spacing,
  Touchable,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { RemoteImage, Thumbnail } from '@/view/elements';

const SWIPE_THRESHOLD = 10;
const SNAP_MOMENTUM_SECONDS = 0.15;
const THUMBNAIL_SIZE = 38;

/** Leaves vertical drags to the screen's scroll view. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** Each slide starts as its thumbnail. The full photo is downloaded once the slide is reached. */
export function PhotoCarousel({ photoUrls }: { photoUrls: string[] }): ReactNode {
  const { t } = useTranslation('customer');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const carousel = useRef<CarouselRef>(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const count = photoUrls.length;
  const activeUrl = photoUrls[activeIndex];

  return (
    <View style={styles.frame}>
      <Carousel
        ref={carousel}
        testID="photo-carousel"
        data={photoUrls}
        loop={false}
        // The default mode returns to the same photo if the finger stops before it lifts.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_SECONDS}
        scrollEnabled={count > 1}
        style={styles.carousel}
        onConfigurePanGesture={configureSwipe}
        onSnapToItem={setActiveIndex}
        renderItem={({ item: url }) => (
          <View style={styles.slide}>
            <RemoteImage
              url={url}
              access="public"
              contentFit="cover"
              style={styles.photo}
              fallback={<Illustration name="parcel" size={120} />}
            />
            {url === activeUrl && (
              <RemoteImage
                url={url}
                size="full"
                access="public"
                contentFit="cover"
                style={styles.photo}
                fallback={null}
              />
            )}
          </View>
        )}
      />
      {activeUrl && (
        <IconButton
          icon={Maximize}
          label={t('product.enlargePhoto', { position: activeIndex + 1, count })}
          variant="floating"
          size={36}
          style={styles.enlarge}
          onPress={() => navigation.navigate('PhotoViewer', { url: activeUrl })}
        />
      )}
      {count > 1 && (
        <Row role="radiogroup" aria-label={t('product.photos')} gap="xxs" style={styles.thumbnails}>
          {photoUrls.map((url, index) => (
            <Touchable
              key={url}
              role="radio"
              aria-label={t('product.photo', { position: index + 1, count })}
              aria-checked={index === activeIndex}
              hitSlop={spacing.xs}
              style={[styles.thumbnail, index === activeIndex && styles.activeThumbnail]}
              onPress={() => carousel.current?.scrollTo({ index, animated: true })}
            >
              <Thumbnail url={url} size={THUMBNAIL_SIZE} />
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    aspectRatio: 1.1,
    borderRadius: radii.floating,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  carousel: { width: '100%', height: '100%' },
  slide: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  photo: { position: 'absolute', inset: 0 },
  enlarge: { position: 'absolute', top: spacing.md, right: spacing.md },
  thumbnails: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    padding: spacing.xxs,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  thumbnail: { borderColor: colors.transparent, borderRadius: radii.tile, borderWidth: 2 },
  activeThumbnail: { borderColor: colors.accent },
}));
