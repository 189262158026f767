import { useFonts } from 'expo-font';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { toLocalTime } from '@/models/local-date';
import { ThemeProvider } from '@/providers/theme-provider';
import { AppText } from '@/ui/components/app-text';
import { LoadingState } from '@/ui/components/loading-state';
import { createStylesHook } from '@/ui/theme';
import { FONT_ASSETS } from '@/ui/tokens/font-assets';
import { SPACING } from '@/ui/tokens/layout';

import { PHONE_SIZES } from '../preview/phone-sizes';
import { addLaunchOptions, type LaunchOptions } from '../preview/launch-options';
import { ControlPanel } from './control-panel';
import { useFramePreview } from './use-frame-preview';

const { width, height, insets } = PHONE_SIZES.medium;

/** The app runs in a frame, so that its sheets and its window size stay those of a phone. */
function PhoneWithPanel({ launchUrl }: { launchUrl: URL }): ReactElement {
  const styles = useStyles();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const preview = useFramePreview(frameRef);
  const [launch, setLaunch] = useState({ url: launchUrl, count: 1 });

  function relaunchApp(options: LaunchOptions): void {
    const url = new URL(options.scenario ? '/' : location.href, location.origin);
    setLaunch({ url: addLaunchOptions(url, options), count: launch.count + 1 });
  }

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <View style={styles.statusBar}>
          <AppText tabular variant="label">
            {preview && toLocalTime(preview.platform.clock.getTime())}
          </AppText>
        </View>
        <iframe
          key={launch.count}
          ref={frameRef}
          title="Jadewell"
          src={launch.url.href}
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <View role="complementary" aria-label="Preview controls" style={styles.panel}>
        {preview ? <ControlPanel preview={preview} onRelaunch={relaunchApp} /> : <LoadingState />}
      </View>
    </View>
  );
}

export function DesktopPreview({ launchUrl }: { launchUrl: URL }): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded) return null;
  return (
    <ThemeProvider>
      <PhoneWithPanel launchUrl={launchUrl} />
    </ThemeProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.fill,
  },
  phone: {
    width,
    height,
    maxHeight: '96%',
    overflow: 'hidden',
    borderRadius: 28,
    backgroundColor: colors.canvas,
    boxShadow: '0px 8px 32px rgba(17, 25, 23, 0.2)',
  },
  statusBar: { height: insets.top, justifyContent: 'center', paddingLeft: SPACING.xxl },
  panel: { flex: 1, maxWidth: 860, height, maxHeight: '96%' },
}));
