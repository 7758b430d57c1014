import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  ErrorState,
  IconButton,
  Row,
  spacing,
  Spinner,
  ThemeProvider,
} from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { RemoteImage } from '@/view/elements';

import { useZoom } from './hooks/useZoom';

/** One photo at full size. Always dark. */
export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  return (
    <ThemeProvider preference="dark">
      <PhotoViewer url={route.params.url} onClose={navigation.goBack} />
    </ThemeProvider>
  );
}

function PhotoViewer({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { gesture, zoomStyle, isZoomed, toggleZoom } = useZoom();
  const [attemptCount, setAttemptCount] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const imageProps = {
    url,
    contentFit: 'contain',
    style: StyleSheet.absoluteFill,
    onLoad: () => setIsLoaded(true),
  } as const;

  return (
    <View style={styles.screen}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stage}>
          {!isLoaded && <Spinner size="large" />}
          <Animated.View testID="zoomable-photo" style={[StyleSheet.absoluteFill, zoomStyle]}>
            {/* The thumbnail is usually cached, and shows until the full size has loaded. */}
            <RemoteImage {...imageProps} />
            <RemoteImage
              key={attemptCount}
              {...imageProps}
              size="full"
              accessibilityLabel={t('viewer.photo')}
              fallback={
                <View style={styles.screen}>
                  <ErrorState
                    message={t('viewer.failed')}
                    onRetry={() => setAttemptCount(attemptCount + 1)}
                  />
                </View>
              }
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row justify="space-between" style={[styles.toolbar, { top: top + spacing.lg }]}>
        <IconButton icon={X} label={t('common:actions.close')} round onPress={onClose} />
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
          round
          onPress={toggleZoom}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.black, overflow: 'hidden' },
  stage: { flex: 1, justifyContent: 'center' },
  toolbar: { position: 'absolute', left: spacing.lg, right: spacing.lg },
}));
