import type { ComponentProps, ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '@/ui/theme';

import { ErrorState } from './error-state';
import { ScreenBody } from './screen-body';

/** An error that takes the whole screen, for when no navigator can be shown. */
export function FailureScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <SafeAreaView style={useStyles().screen}>
      <ScreenBody>
        <ErrorState {...props} />
      </ScreenBody>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
